import { useLocalSearchParams } from 'expo-router';
import { CourseDetail } from '@/components/timetable/CourseDetail';

export default function CourseRoute() {
  const { semester, id } = useLocalSearchParams();
  return <CourseDetail semesterId={semester} entryId={id} />;
}
