import { useLocalSearchParams } from 'expo-router';
import { CompareScreen } from '@/components/electives/CompareScreen';

export default function CompareRoute() {
  const { ids = '' } = useLocalSearchParams();
  return <CompareScreen ids={String(ids)} />;
}
