export { NotificationSettings as default } from '@/components/me/NotificationSettings';
