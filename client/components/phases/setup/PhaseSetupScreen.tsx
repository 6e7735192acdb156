import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { PhaseGoal } from '@/api/generated';
import { usePhaseSetupQuery } from '@/api/phases';
import { SetupPhotoCard } from '@/components/photos/SetupPhotoCard';
import {
  Button,
  Card,
  ErrorState,
  OfflineBanner,
  RetryBanner,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { goBack } from '@/utils/goBack';

import { BodyFatCard } from './BodyFatCard';
import { RecommendationStep } from './RecommendationStep';
import { useSetupForm } from './useSetupForm';
import { WeighInsCard } from './WeighInsCard';

/** `requestedGoal` is selected in place of the recommended goal. */
export function PhaseSetupScreen({ requestedGoal }: { requestedGoal?: PhaseGoal }) {
  const isOnline = useIsOnline();
  const setupForm = useSetupForm();
  const { data, error, isPlaceholderData, refetch } = usePhaseSetupQuery(setupForm.request);
  const [isChoosingGoal, setIsChoosingGoal] = useState(false);
  // A failed request for edited fields has no data, and the form must stay on screen.
  const [setup, setSetup] = useState(data);
  if (data && data !== setup) setSetup(data);
  const recommendation = isPlaceholderData ? null : data?.recommendation;

  if (isChoosingGoal && recommendation) {
    return (
      <RecommendationStep
        recommendation={recommendation}
        initialGoal={requestedGoal ?? recommendation.goal}
        request={setupForm.request}
        onBack={() => setIsChoosingGoal(false)}
      />
    );
  }

  function renderCards() {
    if (!setup) {
      if (!error) return <SetupSkeleton />;
      return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
    }
    return (
      <>
        <WeighInsCard setup={setup} />
        {setup.estimated_band && (
          <>
            <SetupPhotoCard bandPhotoId={setup.band_photo_id} />
            <BodyFatCard
              setupForm={setupForm}
              estimatedBand={setup.estimated_band}
              bounds={setup.band_bounds}
              hasPhoto={setup.band_photo_id !== null}
            />
          </>
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Where you are now"
          subtitle="Step 1 of 2"
          navigation={{ type: 'back', onPress: goBack }}
        />
      }
      footer={
        setup && (
          <>
            {!isOnline && (
              <OfflineBanner message="You’re offline. Weigh-ins are saved, and count here once you’re back." />
            )}
            {isOnline && error && (
              <RetryBanner message={getErrorMessage(error)} onRetry={() => void refetch()} />
            )}
            <Button
              label="See my recommendation"
              disabled={!data?.recommendation}
              loading={isChoosingGoal && isPlaceholderData}
              onPress={setupForm.form.handleSubmit(() => setIsChoosingGoal(true))}
            />
          </>
        )
      }
    >
      {renderCards()}
    </Screen>
  );
}

function SetupSkeleton() {
  return (
    <SkeletonGroup label="Loading phase setup" className="gap-3">
      {[0, 1].map((index) => (
        <Card key={index} className="gap-3">
          <Skeleton className="h-6 w-28" />
          <View className="flex-row gap-2">
            <Skeleton className="h-12 flex-1" />
            <Skeleton className="h-12 flex-1" />
            <Skeleton className="h-12 flex-1" />
          </View>
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-11 w-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
