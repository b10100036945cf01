import { router } from 'expo-router';

/** `taken` is a `{ term, teacher }` for a new review to start from. Unlike with a push, a double tap opens one form. */
export const writeReview = (id, taken) =>
  router.navigate({ pathname: '/elective/[id]/review', params: { id, ...taken } });
