import { useLocalSearchParams } from 'expo-router';
import { SessionEditor } from '@/components/timetable/SessionEditor';

export default function SessionRoute() {
  const { semester, id, like, weekday, period } = useLocalSearchParams();
  return <SessionEditor semesterId={semester} sessionId={id} likeId={like} weekday={+weekday} period={+period} />;
}
