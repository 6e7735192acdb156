import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { GoalPlan } from '@/api/generated';
import { useProfileQuery, useWeightUnit } from '@/api/profile';
import { ComparisonSummary } from '@/components/proposals/ComparisonSummary';
import { Card, Text } from '@/components/ui';
import { formatSignedNumber } from '@/utils/formatCount';
import { roundToTenth } from '@/utils/weight';

import { formatRate } from '../phaseText';
import { TargetsSummary } from '../TargetsSummary';

/** The food targets and the plan changes that accepting a goal brings. */
export function GoalPreview({ plan }: { plan: GoalPlan }) {
  const unit = useWeightUnit();
  const catalogue = useCatalogue();
  const bodyweightKg = useProfileQuery().data?.bodyweight_kg ?? 0;
  const rate = plan.target_rate_percent;
  const weeklyChange = formatSignedNumber(roundToTenth((bodyweightKg * rate) / 100, unit));

  return (
    <>
      <Card>
        <TargetsSummary
          targets={plan.targets}
          caption={
            rate === 0
              ? 'Holds your weight steady.'
              : `Aims for ${weeklyChange} ${unit} a week, or ${formatRate(rate)} of your weight.`
          }
        />
      </Card>
      <Card className="gap-3">
        <View>
          <Text role="heading" variant="heading">
            Your training
          </Text>
          <Text variant="caption" color="muted">
            {plan.emphasis_text}
          </Text>
        </View>
        <ComparisonSummary
          proposal={{ title: 'Your training', scope: 'template', comparison: plan.comparison }}
          context={{ catalogue, units: { before: unit, after: unit } }}
        />
      </Card>
    </>
  );
}
