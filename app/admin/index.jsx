import { useLocalSearchParams } from 'expo-router';
import { ConsoleScreen } from '@/components/admin/ConsoleScreen';

export default function Admin() {
  const { section } = useLocalSearchParams();
  return <ConsoleScreen section={section} />;
}
