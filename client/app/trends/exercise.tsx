import { useLocalSearchParams } from 'expo-router';

import { ExerciseHistoryScreen } from '@/components/progress/ExerciseHistoryScreen';

export default function ExerciseHistoryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExerciseHistoryScreen exerciseId={id} />;
}
