import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';

import { METHOD_ICONS } from '../mealText';
import { MAX_MODE_FONT_SCALE, useEntryModes, type EntryMode } from './entryModes';

interface ModeSwitcherProps {
  value: EntryMode;
  onChange: (mode: EntryMode) => void;
}

export function ModeSwitcher({ value, onChange }: ModeSwitcherProps) {
  return (
    <View role="radiogroup" aria-label="Log by" className="flex-row rounded-full bg-inset">
      {useEntryModes().map(({ mode, label }) => {
        const isSelected = mode === value;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Pressable
            key={mode}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(mode)}
            className="min-h-11 grow p-1 active:opacity-70"
          >
            <View
              className={joinClassNames(
                'grow flex-row items-center justify-center gap-1 rounded-full border-[1.5px]',
                isSelected ? 'border-accent bg-accent-tint' : 'border-transparent bg-transparent',
              )}
            >
              <Icon name={METHOD_ICONS[mode]} size={17} color={color} />
              <Text
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={MAX_MODE_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
