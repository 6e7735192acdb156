import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { BandBounds, BodyFatBand } from '@/api/generated';
import { Card, NumberField, Text } from '@/components/ui';

import { BANDS } from '../bodyFatBands';
import { ChoiceTiles } from './ChoiceTiles';
import type { SetupForm } from './useSetupForm';

interface BodyFatCardProps {
  setupForm: SetupForm;
  estimatedBand: BodyFatBand;
  bounds: BandBounds;
  /** Whether a photo is one input of `estimatedBand`. */
  hasPhoto: boolean;
}

export function BodyFatCard({ setupForm, estimatedBand, bounds, hasPhoto }: BodyFatCardProps) {
  const { control } = setupForm.form;
  const waist = useController({ control, name: 'waist' });
  const correction = useController({ control, name: 'band' }).field;
  const selectedBand = correction.value ?? estimatedBand;
  const ranges: [BodyFatBand, string][] = [
    ['lean', `under ${bounds.moderate_percent}%`],
    ['moderate', `${bounds.moderate_percent}–${bounds.high_percent}%`],
    ['high', `over ${bounds.high_percent}%`],
  ];

  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" variant="heading">
          Body fat
        </Text>
        <Text variant="caption" color="muted">
          {selectedBand === estimatedBand
            ? `A rough estimate from your details${hasPhoto ? ' and photo' : ''}. Pick another if it doesn’t look like you.`
            : `Your pick. The estimate was “${BANDS[estimatedBand].label}”.`}
        </Text>
      </View>
      <ChoiceTiles
        label="Body fat"
        options={ranges.map(([band, range]) => ({
          value: band,
          label: BANDS[band].label,
          description: range,
        }))}
        value={selectedBand}
        onChange={(band) => correction.onChange(band === estimatedBand ? null : band)}
      />
      <Text variant="caption">{BANDS[selectedBand].description}</Text>
      <NumberField
        label="Waist (optional)"
        unit={setupForm.waistUnit}
        hint="Measure at the navel, relaxed. It tells muscle from fat better than weight does."
        maxLength={5}
        {...waist.field}
        error={waist.fieldState.error?.message}
      />
    </Card>
  );
}
