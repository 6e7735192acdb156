import { Pressable, View } from 'react-native';

import { joinClassNames } from '@/utils/joinClassNames';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** What a screen reader announces for the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

// With more than two segments, a larger label breaks mid-word on a 360-point screen.
const MAX_NARROW_SEGMENT_FONT_SCALE = 1.4;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  const maxFontScale = options.length > 2 ? MAX_NARROW_SEGMENT_FONT_SCALE : undefined;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={joinClassNames('flex-row rounded-control bg-inset', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 flex-1 p-1 active:opacity-70"
          >
            <View
              className={joinClassNames(
                'grow items-center justify-center rounded-lg border-[1.5px] px-0.5 py-1',
                isSelected ? 'border-accent bg-accent-tint' : 'border-transparent bg-transparent',
              )}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'text' : 'muted'}
                maxFontSizeMultiplier={maxFontScale}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
