import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Planner } from '@/components/planner/Planner';
import { chooseDay } from '@/services/planner/chosenDay';

export default function PlannerRoute() {
  const { date } = useLocalSearchParams();
  const navigation = useNavigation();
  // A link's date is taken and cleared, so that the same link works a second time.
  useEffect(() => {
    if (!date) return;
    chooseDay(date);
    navigation.setParams({ date: undefined });
  }, [date, navigation]);
  return <Planner />;
}
