import { router } from 'expo-router';

// Unlike a push, a double tap opens one form.
export const writeReview = (id) => router.navigate({ pathname: '/elective/[id]/review', params: { id } });
