import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { PhaseGoal, ReasonTopic, SetupRecommendation, SetupRequest } from '@/api/generated';
import { useNutritionTargetsQuery } from '@/api/nutritionTargets';
import { useStartPhaseMutation } from '@/api/phases';
import {
  Banner,
  Button,
  Card,
  Icon,
  Screen,
  ScreenHeader,
  Text,
  type IconName,
} from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useBackSwipeHandler } from '@/hooks/useBackSwipeHandler';
import { createId } from '@/utils/createId';

import { GoalIcon } from '../GoalIcon';
import { GOALS } from '../phaseText';
import { ChoiceTiles } from './ChoiceTiles';
import { GoalPreview } from './GoalPreview';

const REASON_ICONS: Record<ReasonTopic, IconName> = {
  body_fat: 'body-outline',
  weight: 'scale-outline',
  strength: 'barbell-outline',
};

interface RecommendationStepProps {
  recommendation: SetupRecommendation;
  initialGoal: PhaseGoal;
  request: SetupRequest;
  onBack: () => void;
}

export function RecommendationStep(props: RecommendationStepProps) {
  const { recommendation, initialGoal, request, onBack } = props;
  const router = useRouter();
  const hasRunningPhase = Boolean(useNutritionTargetsQuery().data?.phase);
  const { mutate: startPhase, error, isPending, isSuccess } = useStartPhaseMutation();
  // The id is kept for a retry of the same goal, so that a lost response starts one phase.
  const [choice, setChoice] = useState<{ id: string; goal: PhaseGoal }>(() => ({
    id: createId(),
    goal: initialGoal,
  }));
  const option = recommendation.options.find(({ goal }) => goal === choice.goal);
  useBackHandler(true, onBack);
  useBackSwipeHandler(onBack);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Choose your phase"
          subtitle="Step 2 of 2"
          navigation={{ type: 'back', onPress: onBack }}
        />
      }
      footer={
        <>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={`Accept and ${GOALS[choice.goal].label.toLowerCase()}`}
            disabled={!option?.plan}
            loading={isPending || isSuccess}
            onPress={() =>
              startPhase({ ...request, ...choice }, { onSuccess: () => router.dismissTo('/phase') })
            }
          />
        </>
      }
    >
      <RecommendationCard recommendation={recommendation} />
      <ChoiceTiles
        label="Goal"
        options={recommendation.options.map(({ goal }) => ({
          value: goal,
          label: GOALS[goal].label,
          description: GOALS[goal].description,
        }))}
        value={choice.goal}
        onChange={(goal) => setChoice({ id: createId(), goal })}
      />
      {option?.limit_text && <Banner title="Not available" message={option.limit_text} />}
      {option?.plan && <GoalPreview plan={option.plan} />}
      {option?.plan && hasRunningPhase && !isPending && !isSuccess && (
        <Banner message="Accepting ends your current phase today." />
      )}
    </Screen>
  );
}

function RecommendationCard({ recommendation }: { recommendation: SetupRecommendation }) {
  const { label, description } = GOALS[recommendation.goal];

  return (
    <Card highlighted className="gap-3">
      <View className="flex-row items-center gap-3">
        <GoalIcon goal={recommendation.goal} />
        <View accessible role="heading" className="flex-1">
          <Text variant="captionStrong" color="accent">
            Recommended
          </Text>
          <Text variant="title">
            {label} <Text color="muted">· {description.toLowerCase()}</Text>
          </Text>
        </View>
      </View>
      <Text>{recommendation.text}</Text>
      <View className="gap-2">
        {recommendation.reasons.map(({ topic, text }) => (
          <View key={topic} className="flex-row items-center gap-2.5">
            <Icon name={REASON_ICONS[topic]} size={18} color="muted" />
            <Text variant="caption" color="muted" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
