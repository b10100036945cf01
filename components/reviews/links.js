import { router } from 'expo-router';

export const writeReview = (id) => router.push({ pathname: '/elective/[id]/review', params: { id } });
