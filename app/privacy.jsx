export { PrivacyScreen as default } from '@/components/me/PrivacyScreen';
