import { useLocalSearchParams } from 'expo-router';
import { SemesterSetup } from '@/components/semesters/SemesterSetup';

export default function SemesterRoute() {
  const { id, then } = useLocalSearchParams();
  return <SemesterSetup semesterId={id} thenImport={then === 'import'} />;
}
