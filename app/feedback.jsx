export { FeedbackScreen as default } from '@/components/me/FeedbackScreen';
