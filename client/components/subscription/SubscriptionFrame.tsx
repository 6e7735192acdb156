import type { ReactNode } from 'react';

import { useEntitlementQuery } from '@/api/subscription';
import { Banner, Screen, ScreenHeader } from '@/components/ui';
import { goBack } from '@/utils/goBack';

import { LegalLinks } from './LegalLinks';
import { PlusCard } from './PlusCard';
import type { Notice } from './subscriptionText';

interface SubscriptionFrameProps {
  children: ReactNode;
  footer?: ReactNode;
  /** The outcome of the latest purchase or restore. */
  notice?: Notice | null;
}

/** The parts of the subscription screen that every state shares. */
export function SubscriptionFrame({ children, footer, notice }: SubscriptionFrameProps) {
  return (
    <Screen
      header={<ScreenHeader title="Loadstar Plus" navigation={{ type: 'back', onPress: goBack }} />}
      footer={
        footer && (
          <>
            {notice && <Banner {...notice} />}
            {footer}
          </>
        )
      }
    >
      <PlusCard status={useEntitlementQuery().data} />
      {children}
      <LegalLinks />
    </Screen>
  );
}
