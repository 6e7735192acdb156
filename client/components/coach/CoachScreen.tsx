import { useIsFocused, useRouter } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { Button, IconButton, Screen, ScreenHeader } from '@/components/ui';
import { useIsForeground } from '@/hooks/useIsForeground';

import { NotificationOffer } from './NotificationOffer';
import { PersonaPicker } from './PersonaPicker';
import { Thread } from './Thread';

// Above it, the header has no room for two labelled buttons.
const MAX_LABELLED_FONT_SCALE = 1.1;

function MemoryButton() {
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  const props = {
    label: 'Memory',
    icon: 'bookmark-outline',
    onPress: () => router.push('/memory'),
  } as const;

  if (fontScale > MAX_LABELLED_FONT_SCALE) return <IconButton {...props} />;
  return <Button variant="secondary" size="small" {...props} />;
}

export function CoachScreen() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const actions = (
    <>
      <PersonaPicker />
      <MemoryButton />
    </>
  );

  return (
    <Screen scroll={false} hasTabBar header={<ScreenHeader title="Coach" actions={actions} />}>
      <NotificationOffer />
      <Thread isVisible={isFocused && isForeground} />
    </Screen>
  );
}
