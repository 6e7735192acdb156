import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ActivePhaseResponse } from '@/api/generated';
import { useEndPhaseMutation } from '@/api/phases';
import { useWeightUnit } from '@/api/profile';
import { StatTile } from '@/components/exercises/StatTile';
import { Banner, Button, Card, ConfirmDialog, ListGroup, ListRow, Text } from '@/components/ui';
import { formatLongDate } from '@/utils/dates';
import { formatKcal } from '@/utils/nutrients';
import { formatBodyweight, formatWeightChange } from '@/utils/weight';

import { PaceGauge } from './PaceGauge';
import { PhaseHeading } from './PhaseHeading';
import { TargetsSummary } from './TargetsSummary';
import { WeeklyReports } from './WeeklyReports';

export function ActivePhase({ phase }: { phase: ActivePhaseResponse }) {
  const router = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);
  const endPhase = useEndPhaseMutation();
  const { advice, id } = phase.summary;

  function requestEnd() {
    endPhase.reset();
    setIsConfirming(true);
  }

  return (
    <>
      {advice && (
        <Card highlighted className="gap-2">
          <Text role="heading" variant="heading">
            {advice.title}
          </Text>
          <Text color="muted">{advice.text}</Text>
          {advice.should_end && (
            <Button
              label="Move to maintenance"
              size="medium"
              className="mt-1"
              onPress={requestEnd}
            />
          )}
        </Card>
      )}
      <PaceCard phase={phase} />
      <Card>
        <TargetsSummary
          targets={phase.targets}
          caption={`You burn about ${formatKcal(phase.tdee_kcal)}. Your logs refine that each Sunday.`}
        />
      </Card>
      <WeeklyReports phase={phase} />
      <ListGroup title="The plan">
        <ListRow icon="barbell-outline" title="Training" subtitle={phase.emphasis_text} />
        <ListRow icon="flag-outline" title="When to end" subtitle={phase.end_rule_text} />
        <ListRow icon="arrow-forward" title="What comes next" subtitle={phase.next_step_text} />
      </ListGroup>
      <ListGroup>
        <ListRow icon="repeat" title="Change goal" onPress={() => router.push('/phase/setup')} />
        <ListRow
          icon="stop-circle-outline"
          title="End this phase"
          destructive
          onPress={requestEnd}
        />
      </ListGroup>
      <ConfirmDialog
        visible={isConfirming}
        title="End this phase?"
        message={`From today you’ll eat to maintain, about ${formatKcal(phase.tdee_kcal)} kcal a day, and train on your usual plan.`}
        confirmLabel="End phase"
        cancelLabel="Keep going"
        loading={endPhase.isPending}
        error={endPhase.error ? getErrorMessage(endPhase.error) : undefined}
        onConfirm={() => endPhase.mutate(id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function describeMissingVerdict({ summary, first_verdict_date }: ActivePhaseResponse) {
  switch (summary.pace) {
    case 'too_early':
      return `The first days are mostly water, so your pace shows from ${formatLongDate(first_verdict_date)}. Until then, just keep logging.`;
    case 'no_weigh_ins':
      return 'Your pace needs weigh-ins from two weeks in a row. Three a week is plenty.';
    case 'paused':
      return 'Illness moves the scale, so your pace is paused until you’ve been well for two weeks.';
    default:
      return null;
  }
}

function PaceCard({ phase }: { phase: ActivePhaseResponse }) {
  const unit = useWeightUnit();
  const { summary } = phase;
  const noVerdictText = describeMissingVerdict(phase);

  return (
    <Card className="gap-4">
      <PhaseHeading phase={summary} />
      {summary.rate_percent !== null && (
        <PaceGauge
          phase={summary}
          ratePercent={summary.rate_percent}
          tolerancePercent={phase.tolerance_percent}
        />
      )}
      {noVerdictText && <Banner message={noVerdictText} />}
      <View className="flex-row flex-wrap gap-2">
        <StatTile label="Start" value={formatBodyweight(summary.start_kg, unit)} />
        <StatTile label="Now" value={formatBodyweight(phase.current_kg, unit)} />
        <StatTile
          label="Change"
          value={`${formatWeightChange(summary.start_kg, phase.current_kg, unit)} ${unit}`}
        />
      </View>
    </Card>
  );
}
