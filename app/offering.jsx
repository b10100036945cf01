import { useLocalSearchParams } from 'expo-router';
import { OfferingScreen } from '@/components/electives/OfferingScreen';

export default function OfferingRoute() {
  const { elective, id } = useLocalSearchParams();
  return <OfferingScreen electiveId={elective} offeringId={id} />;
}
