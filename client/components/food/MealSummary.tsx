import { parseISO } from 'date-fns';
import { View } from 'react-native';

import type { MealResponse } from '@/api/generated';
import { Photo } from '@/components/photos/Photo';
import { Icon, Text, type IconName } from '@/components/ui';
import type { OutboxItem } from '@/sync/outboxItem';
import { useOutboxItems } from '@/sync/useOutboxState';
import { formatDate, getLocalDate } from '@/utils/dates';
import { formatKcal, getMealTitle, sumEntryNutrients } from '@/utils/nutrients';

import { describeNutrients, formatMacros } from './macros';
import { describeUnmatchedEntries, METHOD_ICONS } from './mealText';

interface MealNotice {
  label: string;
  icon: IconName;
  color: 'warning' | 'info';
}

function getMealNotice(meal: MealResponse, queuedItem?: OutboxItem): MealNotice | null {
  const unmatchedText = describeUnmatchedEntries(meal.entries);
  if (queuedItem?.problem)
    return { label: 'Needs attention', icon: 'alert-circle', color: 'warning' };
  if (meal.is_parse_pending)
    return { label: 'Saved · macros pending', icon: 'time-outline', color: 'info' };
  if (unmatchedText) return { label: unmatchedText, icon: 'help-circle', color: 'warning' };
  if (queuedItem)
    return { label: 'Saved on this phone', icon: 'phone-portrait-outline', color: 'info' };
  return null;
}

export function MealSummary({ meal }: { meal: MealResponse }) {
  const queuedItem = useOutboxItems().find(({ id }) => id === meal.id);
  const notice = getMealNotice(meal, queuedItem);
  const total = meal.entries.length > 0 ? sumEntryNutrients(meal.entries) : null;
  // The time of a meal that was added to an earlier day is not when it was eaten.
  const hasTime = getLocalDate(parseISO(meal.logged_at)) === meal.date;
  const time = hasTime && formatDate(meal.logged_at, 'H:mm');
  const details = [time, total && formatMacros(total)].filter(Boolean).join(' · ');

  return (
    <View className="flex-row items-center gap-3">
      {meal.photo_storage_key ? (
        <Photo
          storageKey={meal.photo_storage_key}
          label="Photo"
          className="h-11 w-11 rounded-control"
        />
      ) : (
        <View className="h-11 w-11 items-center justify-center rounded-control bg-inset">
          <Icon name={METHOD_ICONS[meal.method]} color="muted" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {getMealTitle(meal)}
        </Text>
        {details ? (
          <Text variant="caption" color="muted">
            {details}
          </Text>
        ) : null}
        {notice && (
          <View className="flex-row items-center gap-1">
            <Icon name={notice.icon} size={14} color={notice.color} />
            <Text variant="captionStrong" color={notice.color} className="flex-1">
              {notice.label}
            </Text>
          </View>
        )}
      </View>
      {total && (
        <Text variant="value" tabular aria-label={describeNutrients(total)}>
          {formatKcal(total.kcal)}
        </Text>
      )}
    </View>
  );
}
