import { useLocalSearchParams } from 'expo-router';

import { PhotoScreen } from '@/components/photos/PhotoScreen';

export default function PhotoRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhotoScreen photoId={id} />;
}
