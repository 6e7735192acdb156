import { useEntitlementQuery } from '@/api/subscription';

import { ActiveSubscription } from './ActiveSubscription';
import { SubscriptionOffer } from './SubscriptionOffer';

export function SubscriptionScreen() {
  const { data: status, isError } = useEntitlementQuery();

  if (status === 'active' || status === 'ending') {
    return <ActiveSubscription isRenewing={status === 'active'} isStoreUnreachable={isError} />;
  }
  return <SubscriptionOffer />;
}
