import { router, useLocalSearchParams } from 'expo-router';

import { PlanScreen } from '@/components/plan/PlanScreen';

export default function PlanRoute() {
  const { date, week } = useLocalSearchParams<{ date?: string; week?: string }>();
  return (
    <PlanScreen
      date={date}
      week={week}
      onWeekChange={(weekStart) => router.setParams({ week: weekStart, date: undefined })}
    />
  );
}
