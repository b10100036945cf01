import { useLocalSearchParams } from 'expo-router';
import { WriteReviewScreen } from '@/components/reviews/write/WriteReviewScreen';

export default function WriteReviewRoute() {
  const { id, term, teacher } = useLocalSearchParams();
  return <WriteReviewScreen key={id} electiveId={id} taken={{ term, teacher }} />;
}
