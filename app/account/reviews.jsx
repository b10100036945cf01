export { MyReviewsScreen as default } from '@/components/reviews/mine/MyReviewsScreen';
