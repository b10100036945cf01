export { RecoverScreen as default } from '@/components/account/RecoverScreen';
