export { SubscribeScreen as default } from '@/components/sharing/SubscribeScreen';
