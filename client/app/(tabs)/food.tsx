import { router, useLocalSearchParams } from 'expo-router';

import { parseDateParameter } from '@/components/food/dateParameter';
import { FoodScreen } from '@/components/food/FoodScreen';

export default function FoodRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return (
    <FoodScreen
      date={parseDateParameter(date)}
      onDateChange={(newDate) => router.setParams({ date: newDate })}
    />
  );
}
