import type { ReactNode } from 'react';

import { useEntitlementQuery } from '@/api/subscription';
import { Screen, ScreenHeader } from '@/components/ui';
import { goBack } from '@/utils/goBack';

import { LegalLinks } from './LegalLinks';
import { PlusCard } from './PlusCard';

/** The parts of the subscription screen that every state shares. */
export function SubscriptionFrame({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}) {
  return (
    <Screen
      header={<ScreenHeader title="Loadstar Plus" navigation={{ type: 'back', onPress: goBack }} />}
      footer={footer}
    >
      <PlusCard status={useEntitlementQuery().data} />
      {children}
      <LegalLinks />
    </Screen>
  );
}
