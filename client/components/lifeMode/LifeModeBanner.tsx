import { router } from 'expo-router';

import type { LifeModeResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { Banner } from '@/components/ui';

import { describeLifeModeEnd, formatLifeModeTitle, LIFE_MODES } from './lifeModes';

export function LifeModeBanner({ lifeMode, today }: { lifeMode: LifeModeResponse; today: string }) {
  const lifeModes = usePlanQuery().data?.life_modes ?? [];

  return (
    <Banner
      icon={LIFE_MODES[lifeMode.mode].icon}
      title={formatLifeModeTitle(lifeMode, today)}
      message={describeLifeModeEnd(lifeMode, lifeModes)}
      action={{
        label: 'Change',
        onPress: () =>
          router.push({ pathname: '/life-mode', params: { startDate: lifeMode.start_date } }),
      }}
    />
  );
}
