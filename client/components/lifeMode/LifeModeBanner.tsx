import { router } from 'expo-router';

import type { LifeModeResponse } from '@/api/generated';
import { Banner } from '@/components/ui';

import { formatLifeModeTitle, formatReturnDate, LIFE_MODES } from './lifeModes';

export function LifeModeBanner({ lifeMode, today }: { lifeMode: LifeModeResponse; today: string }) {
  return (
    <Banner
      icon={LIFE_MODES[lifeMode.mode].icon}
      title={formatLifeModeTitle(lifeMode, today)}
      message={formatReturnDate(lifeMode)}
      action={{ label: 'Change', onPress: () => router.push('/life-mode') }}
    />
  );
}
