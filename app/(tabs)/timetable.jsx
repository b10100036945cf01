import { useLocalSearchParams } from 'expo-router';
import { TimetableScreen } from '@/components/timetable/TimetableScreen';

export default function TimetableRoute() {
  const { semester } = useLocalSearchParams();
  return <TimetableScreen semesterId={semester} />;
}
