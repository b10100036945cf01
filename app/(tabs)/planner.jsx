import { useLocalSearchParams, useNavigation } from 'expo-router';
import { Planner } from '@/components/planner/Planner';

export default function PlannerRoute() {
  const { date } = useLocalSearchParams();
  const navigation = useNavigation();
  return <Planner chosen={date} onChoose={(chosen) => navigation.setParams({ date: chosen })} />;
}
