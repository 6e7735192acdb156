import { ThemedStack } from '@/components/navigation/ThemedStack';

export default function SessionLayout() {
  return <ThemedStack animation="fade" />;
}
