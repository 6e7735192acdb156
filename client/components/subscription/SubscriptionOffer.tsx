import { useState } from 'react';
import { View } from 'react-native';

import { useEntitlementQuery, useProductsQuery, useStoreMutation } from '@/api/subscription';
import { Button, OfflineBanner, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';

import { PlanTile } from './PlanTile';
import { SubscriptionFrame } from './SubscriptionFrame';
import {
  computeSavingPercent,
  formatPrice,
  getErrorNotice,
  getPurchaseNotice,
  NOTICES,
  type Notice,
} from './subscriptionText';

/** Shown until the store reports a subscription, which is how a purchase or a restore succeeds. */
export function SubscriptionOffer() {
  const { entitlements } = useServices();
  const statusQuery = useEntitlementQuery();
  const productsQuery = useProductsQuery();
  const purchase = useStoreMutation((productId: string) => entitlements.purchase(productId));
  const restore = useStoreMutation(() => entitlements.restore());
  const [selectedId, setSelectedId] = useState<string>();
  const [notice, setNotice] = useState<Notice | null>(null);

  const products = productsQuery.data ?? [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  const isBusy = purchase.isPending || restore.isPending;

  function purchaseProduct(productId: string) {
    setNotice(null);
    purchase.mutate(productId, {
      onSuccess: (outcome) => setNotice(getPurchaseNotice(outcome)),
      onError: (error) => setNotice(getErrorNotice(error, NOTICES.failed)),
    });
  }

  function restorePurchase() {
    setNotice(null);
    restore.mutate(undefined, {
      onSuccess: (status) => setNotice(status === 'inactive' ? NOTICES.nothingToRestore : null),
      onError: (error) => setNotice(getErrorNotice(error, NOTICES.restoreFailed)),
    });
  }

  function retryQueries() {
    void statusQuery.refetch();
    void productsQuery.refetch();
  }

  if (statusQuery.isError || productsQuery.isLoadingError) {
    const isRetrying = statusQuery.isFetching || productsQuery.isFetching;
    return (
      <SubscriptionFrame
        notice={notice}
        footer={<Button label="Try again" loading={isRetrying} onPress={retryQueries} />}
      >
        <OfflineBanner
          title="We can’t reach the store"
          message="Check your connection, and that this phone is signed in to its app store."
        />
      </SubscriptionFrame>
    );
  }

  if (statusQuery.isPending || !selectedProduct) {
    return (
      <SubscriptionFrame footer={<Skeleton className="h-[52px]" />}>
        <SkeletonGroup label="Loading plans" className="flex-row gap-2">
          <Skeleton className="h-24 flex-1" />
          <Skeleton className="h-24 flex-1" />
        </SkeletonGroup>
      </SubscriptionFrame>
    );
  }

  return (
    <SubscriptionFrame
      notice={notice}
      footer={
        <Button
          label={`Subscribe for ${formatPrice(selectedProduct)}`}
          loading={purchase.isPending}
          disabled={restore.isPending}
          onPress={() => purchaseProduct(selectedProduct.id)}
        />
      }
    >
      <View role="radiogroup" aria-label="Plan" className="flex-row gap-2">
        {products.map((product) => (
          <PlanTile
            key={product.id}
            product={product}
            savingPercent={computeSavingPercent(product, products)}
            selected={product === selectedProduct}
            disabled={isBusy}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      <Text variant="caption" color="muted" className="px-4 text-center">
        Renews every {selectedProduct.period} until you cancel.
      </Text>
      <Button
        label="Restore purchase"
        variant="ghost"
        size="medium"
        className="-my-2"
        loading={restore.isPending}
        disabled={purchase.isPending}
        onPress={restorePurchase}
      />
    </SubscriptionFrame>
  );
}
