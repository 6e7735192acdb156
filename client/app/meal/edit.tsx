import { useLocalSearchParams } from 'expo-router';

import { EditMealScreen } from '@/components/food/editor/EditMealScreen';

export default function EditMealRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <EditMealScreen key={id} mealId={id} />;
}
