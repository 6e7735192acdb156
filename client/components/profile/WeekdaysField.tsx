import { Pressable, View } from 'react-native';

import { Icon, SegmentedControl, Text } from '@/components/ui';
import { SHORT_WEEKDAY_LABELS, WEEKDAY_LABELS } from '@/constants/labels';
import { joinClassNames } from '@/utils/joinClassNames';
import { toggleItem } from '@/utils/toggleItem';

import { FieldGroup } from './FieldGroup';
import { DAY_COUNTS, getDefaultWeekdays } from './weekdays';

interface WeekdaysFieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

const DAY_COUNT_OPTIONS = DAY_COUNTS.map((count) => ({ value: count, label: String(count) }));

// Seven columns leave room for three letters at this scale.
const MAX_DAY_FONT_SCALE = 1.4;

export function WeekdaysField({ value, onChange, error }: WeekdaysFieldProps) {
  function selectDayCount(dayCount: number) {
    if (dayCount !== value.length) onChange(getDefaultWeekdays(dayCount));
  }

  return (
    <View className="gap-5">
      <FieldGroup label="Days a week">
        <SegmentedControl
          label="Days a week"
          options={DAY_COUNT_OPTIONS}
          value={value.length}
          onChange={selectDayCount}
        />
      </FieldGroup>
      <FieldGroup label="Which days" error={error}>
        <View className="flex-row gap-[3px]">
          {WEEKDAY_LABELS.map((label, weekday) => {
            const isSelected = value.includes(weekday);
            const color = isSelected ? 'accent' : 'muted';
            return (
              <Pressable
                key={label}
                role="checkbox"
                aria-label={label}
                aria-checked={isSelected}
                onPress={() => onChange(toggleItem(value, weekday).sort((a, b) => a - b))}
                className={joinClassNames(
                  'flex-1 items-center gap-2 rounded-control border-[1.5px] py-3 active:opacity-70',
                  isSelected ? 'border-accent bg-accent-tint' : 'border-transparent bg-inset',
                )}
              >
                <Text
                  variant="labelStrong"
                  color={color}
                  maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
                >
                  {SHORT_WEEKDAY_LABELS[weekday]}
                </Text>
                <Icon name={isSelected ? 'barbell' : 'moon-outline'} color={color} />
              </Pressable>
            );
          })}
        </View>
      </FieldGroup>
    </View>
  );
}
