import { useState } from 'react';
import { View } from 'react-native';

import type { WeighInCardResponse, WeightUnit } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { selectDailyWeighIns, useWeighInsQuery } from '@/api/weighIns';
import { Icon, Text } from '@/components/ui';
import { WeighInSheet } from '@/components/weighIns/WeighInSheet';
import { useAccount } from '@/context/AccountContext';
import { mergeWeighInCard } from '@/sync/mergeLogCards';
import { useOutboxItems } from '@/sync/useOutboxState';
import { formatShortDate } from '@/utils/dates';
import { formatWeight, formatWeightNumber } from '@/utils/weight';

import { LogCard } from './LogCard';

function formatChange(changeKg: number, unit: WeightUnit): string {
  if (formatWeightNumber(Math.abs(changeKg), unit) === '0') return 'No change';
  return `${changeKg > 0 ? 'Up' : 'Down'} ${formatWeight(Math.abs(changeKg), unit)}`;
}

export function WeighInCard({ card }: { card: WeighInCardResponse }) {
  const unit = useWeightUnit();
  const { outbox } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  const { weigh_in: weighIn, status } = mergeWeighInCard(card, useOutboxItems());
  const dailyWeighIns = selectDailyWeighIns(useWeighInsQuery().data ?? []);
  const previous = dailyWeighIns.find(({ date }) => date < weighIn.date);

  return (
    <>
      <LogCard
        title="Weigh-in"
        record={weighIn}
        status={status}
        saveLabel="Log weight"
        onSave={() => outbox.saveWeighIn(weighIn)}
        onDiscard={() => outbox.deleteWeighIn(weighIn)}
        onEdit={() => setIsEditing(true)}
      >
        <View accessible className="flex-row items-center gap-3 rounded-control bg-inset px-3 py-2">
          <Icon name="scale-outline" size={28} color="accent" />
          <View className="flex-1">
            <Text variant="display">{formatWeight(weighIn.kg, unit)}</Text>
            {previous && (
              <Text variant="caption" color="muted">
                {formatChange(weighIn.kg - previous.kg, unit)} since{' '}
                {formatShortDate(previous.date)}
              </Text>
            )}
          </View>
        </View>
      </LogCard>
      <WeighInSheet visible={isEditing} weighIn={weighIn} onClose={() => setIsEditing(false)} />
    </>
  );
}
