import { useEffect, useMemo } from 'react';
import { coursesTaken } from '@/domain/electives/taken';
import { useToday } from '@/services/campus/now';
import { useUnsentReviews } from '@/services/reviews/ownReview';
import { useMyReviews } from '@/services/reviews/reviewReads';
import { useSemesters } from '@/services/timetable/timetableStore';
import { useChoices } from './choices';
import { useCatalogue } from './useCatalogue';

/** The electives in the student's timetables that they have neither reviewed nor passed over. */
export function useCoursesToReview() {
  const index = useCatalogue()?.index;
  const semesters = useSemesters();
  const today = useToday();
  const notToReview = useChoices((choices) => choices.notToReview);
  const { items: reviews, hasNextPage, isFetching, isError, fetchNextPage } = useMyReviews();
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const taken = useMemo(() => (index ? coursesTaken(index, semesters, today) : []), [index, semesters, today]);
  const waiting = useUnsentReviews().waiting.map(({ elective }) => elective.id);
  const done = new Set([...notToReview, ...waiting, ...reviews.map((review) => review.electiveId)]);
  return taken.filter(({ elective }) => !done.has(elective.id));
}
