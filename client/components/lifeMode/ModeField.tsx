import { Pressable, View } from 'react-native';

import type { LifeModeKind } from '@/api/generated';
import { zLifeModeKind } from '@/api/generated/zod.gen';
import { Icon, Text } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';

import { LIFE_MODES } from './lifeModes';

// Three columns leave no room for larger labels.
const MAX_LABEL_FONT_SCALE = 1.4;

interface ModeFieldProps {
  value: LifeModeKind;
  onChange: (mode: LifeModeKind) => void;
}

export function ModeField({ value, onChange }: ModeFieldProps) {
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="What’s going on" className="flex-row gap-2">
        {zLifeModeKind.options.map((mode) => {
          const { label, icon } = LIFE_MODES[mode];
          const isSelected = mode === value;
          return (
            <Pressable
              key={mode}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(mode)}
              className={joinClassNames(
                'flex-1 items-center gap-1 rounded-card border-[1.5px] px-1 py-3 active:opacity-70',
                isSelected ? 'border-accent bg-accent-tint' : 'border-track bg-surface',
              )}
            >
              <Icon name={icon} size={26} color={isSelected ? 'accent' : 'muted'} />
              <Text
                variant="captionStrong"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                className="text-center"
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <Text variant="caption" color="muted">
        {LIFE_MODES[value].description}
      </Text>
    </View>
  );
}
