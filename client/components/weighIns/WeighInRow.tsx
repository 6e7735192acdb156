import { View } from 'react-native';

import { useWeightUnit } from '@/api/profile';
import { OutboxStatusLabel } from '@/components/history/UnsyncedLabel';
import { Card, Icon, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useOutboxItems } from '@/sync/useOutboxState';
import { formatRelativeDate } from '@/utils/dates';
import { formatWeight, formatWeightChange } from '@/utils/weight';

import type { WeighInEntry } from './weighInSections';

export function WeighInRow({ entry, onPress }: { entry: WeighInEntry; onPress: () => void }) {
  const { weighIn, isCounted, previousKg } = entry;
  const unit = useWeightUnit();
  const today = useToday();
  const items = useOutboxItems().filter(({ id }) => id === weighIn.id);
  const notes = [
    weighIn.source === 'health' && 'From your health app',
    !isCounted && 'Another one counts instead',
  ].filter(Boolean);

  return (
    <Card
      padded={false}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2 pl-4 pr-3"
    >
      <View className="flex-1">
        <Text variant="bodyStrong">{formatRelativeDate(weighIn.date, today)}</Text>
        {notes.length > 0 && (
          <Text variant="caption" color="muted">
            {notes.join('\n')}
          </Text>
        )}
        <OutboxStatusLabel items={items} />
      </View>
      {previousKg !== null && (
        <Text tabular variant="caption" color="muted">
          {formatWeightChange(previousKg, weighIn.kg, unit)}
        </Text>
      )}
      <Text variant="heading" color={isCounted ? 'text' : 'muted'} className="min-w-16 text-right">
        {formatWeight(weighIn.kg, unit)}
      </Text>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}
