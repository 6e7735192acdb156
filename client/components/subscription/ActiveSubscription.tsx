import { useStoreMutation } from '@/api/subscription';
import { Banner, Button, ListGroup, ListRow, OfflineBanner } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';

import { SubscriptionFrame } from './SubscriptionFrame';

interface ActiveSubscriptionProps {
  isRenewing: boolean;
  isStoreUnreachable: boolean;
}

export function ActiveSubscription({ isRenewing, isStoreUnreachable }: ActiveSubscriptionProps) {
  const { entitlements } = useServices();
  const management = useStoreMutation(() => entitlements.openManagement());

  return (
    <SubscriptionFrame
      footer={
        <>
          {management.isError ? (
            <Banner
              tone="danger"
              message="The store didn’t open. Check your connection and try again."
            />
          ) : (
            isStoreUnreachable && (
              <OfflineBanner message="We can’t reach the store right now. Everything keeps working." />
            )
          )}
          <Button
            label="Manage subscription"
            variant={isRenewing ? 'secondary' : 'primary'}
            trailingIcon="open-outline"
            loading={management.isPending}
            onPress={() => management.mutate()}
          />
        </>
      }
    >
      <ListGroup
        title="Your subscription"
        footnote="The store handles your payments, and shows your plan and its dates."
      >
        {isRenewing ? (
          <ListRow
            icon="refresh-outline"
            title="Renews automatically"
            subtitle="Change or cancel it at any time"
          />
        ) : (
          <ListRow
            icon="time-outline"
            title="You’ve cancelled"
            subtitle="Plus lasts until the end of the time you’ve paid for. Everything you’ve logged stays."
          />
        )}
      </ListGroup>
    </SubscriptionFrame>
  );
}
