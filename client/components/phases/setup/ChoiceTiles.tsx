import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';

interface ChoiceTilesProps<Value> {
  /** What a screen reader announces for the group. */
  label: string;
  options: { value: Value; label: string; description: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of radio buttons, each with a description below its label. */
export function ChoiceTiles<Value extends string>(props: ChoiceTilesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
      {props.options.map(({ value, label, description }) => {
        const isSelected = value === props.value;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={`${label}, ${description}`}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            className={joinClassNames(
              'min-w-[31%] grow items-center rounded-control border-[1.5px] px-2 py-2.5 active:opacity-70',
              isSelected ? 'border-accent bg-accent-tint' : 'border-inset bg-inset',
            )}
          >
            <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
              {label}
            </Text>
            <Text variant="label" color="muted">
              {description}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
