import { useLocalSearchParams } from 'expo-router';
import { ImportScreen } from '@/components/import/ImportScreen';

export default function ImportRoute() {
  const { semester } = useLocalSearchParams();
  return <ImportScreen semesterId={semester} />;
}
