import { useLocalSearchParams } from 'expo-router';

import { parseDateParameter } from '@/components/food/dateParameter';
import { MealEntryScreen } from '@/components/food/entry/MealEntryScreen';

export default function MealEntryRoute() {
  const { mode, date } = useLocalSearchParams<{ mode?: string; date?: string }>();
  return <MealEntryScreen initialMode={mode} initialDate={parseDateParameter(date)} />;
}
