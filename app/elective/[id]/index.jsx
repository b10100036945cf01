import { useLocalSearchParams } from 'expo-router';
import { ElectiveScreen } from '@/components/reviews/ElectiveDetail';

export default function ElectiveRoute() {
  return <ElectiveScreen electiveId={useLocalSearchParams().id} />;
}
