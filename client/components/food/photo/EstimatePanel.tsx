import { View } from 'react-native';

import { Banner, Skeleton, Text } from '@/components/ui';
import { RADIUS } from '@/constants/layout';

import type { MealInput } from '../editor/mealInput';
import { CandidatePicker } from './CandidatePicker';
import { EstimateBadge } from './EstimateBadge';
import { getEstimateTitle } from './estimateText';
import type { PhotoEstimate } from './usePhotoEstimate';

const SKELETON_CLASS_NAMES = ['h-9 w-32', 'h-9 w-24', 'h-9 w-20', 'h-9 w-28', 'h-9 w-24'];

interface EstimatePanelProps {
  estimate: PhotoEstimate;
  input: MealInput;
  onChange: (input: MealInput) => void;
}

export function EstimatePanel({ estimate, input, onChange }: EstimatePanelProps) {
  return (
    <View className="gap-1">
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" aria-live="polite" variant="heading">
          {getEstimateTitle(estimate)}
        </Text>
        <EstimateBadge estimate={estimate} />
      </View>
      <EstimateContent estimate={estimate} input={input} onChange={onChange} />
    </View>
  );
}

function EstimateContent({ estimate, input, onChange }: EstimatePanelProps) {
  switch (estimate.status) {
    case 'loading':
      return (
        <View className="flex-row flex-wrap gap-2 py-1">
          {SKELETON_CLASS_NAMES.map((className, index) => (
            <Skeleton key={index} className={className} radius={RADIUS.sheet} />
          ))}
        </View>
      );
    case 'recognised':
      return (
        <>
          <CandidatePicker candidates={estimate.candidates} input={input} onChange={onChange} />
          <Text variant="caption" color="muted">
            {estimate.isSample
              ? 'A fixed example, not read from your photo.'
              : 'The portion is a guess. Tap the food to change it.'}
          </Text>
        </>
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          message={estimate.message}
          action={estimate.retry ? { label: 'Retry', onPress: estimate.retry } : undefined}
        />
      );
    default:
      return <Text color="muted">{ADVICE[estimate.status]}</Text>;
  }
}

const ADVICE = {
  offline: 'It waits on the Food tab, and gets its estimate when you’re back online.',
  unavailable: 'They aren’t available right now. Your photo is kept, so just type the meal.',
  notFood: 'Retake it with one dish filling the frame, or type the meal.',
  unrecognised: 'Your photo is kept, so just type the meal.',
};
