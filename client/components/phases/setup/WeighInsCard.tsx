import { useState } from 'react';
import { View } from 'react-native';

import type { SetupResponse } from '@/api/generated';
import { useWeighInsQuery } from '@/api/weighIns';
import { Badge, Button, Card, Icon, Text } from '@/components/ui';
import { WeighInSheet } from '@/components/weighIns/WeighInSheet';
import { useToday } from '@/hooks/useToday';
import { addDaysToDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { joinClassNames } from '@/utils/joinClassNames';

function describeWeighIns(setup: SetupResponse): string {
  if (setup.missing_weigh_in_count === 0) return 'You have enough from the last 14 days.';
  const need = `${formatCount(setup.missing_weigh_in_count, 'more weigh-in')} to go`;
  return setup.has_weighed_in_today
    ? `${need}. Come back tomorrow, or add one from the last 14 days.`
    : `${need}, one a day. You can add any from the last 14 days.`;
}

/** The latest date, up to today, that has no weigh-in. */
function useLatestMissingDate(): string {
  const weighedDates = new Set(useWeighInsQuery().data?.map(({ date }) => date));
  let date = useToday();
  while (weighedDates.has(date)) date = addDaysToDate(date, -1);
  return date;
}

export function WeighInsCard({ setup }: { setup: SetupResponse }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const missingDate = useLatestMissingDate();
  const requiredCount = setup.required_weigh_in_count;
  const doneCount = requiredCount - setup.missing_weigh_in_count;
  const isComplete = doneCount === requiredCount;

  return (
    <Card highlighted={!isComplete} className="gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          Weigh-ins
        </Text>
        <Badge
          label={`${doneCount} of ${requiredCount}`}
          tone={isComplete ? 'accent' : 'warning'}
        />
      </View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: requiredCount }, (_, index) => (
          <View
            key={index}
            className={joinClassNames(
              'h-11 flex-1 items-center justify-center rounded-control',
              index < doneCount ? 'bg-accent-tint' : 'bg-inset',
            )}
          >
            <Icon
              name={index < doneCount ? 'checkmark-circle' : 'scale-outline'}
              size={22}
              color={index < doneCount ? 'accent' : 'muted'}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {describeWeighIns(setup)}
      </Text>
      {!isComplete && (
        <Button
          label={setup.has_weighed_in_today ? 'Add an earlier weigh-in' : 'Add a weigh-in'}
          icon="add"
          size="medium"
          variant={setup.has_weighed_in_today ? 'secondary' : 'primary'}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <WeighInSheet
        visible={isSheetVisible}
        initialDate={missingDate}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}
