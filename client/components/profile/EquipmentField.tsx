import { Pressable, View } from 'react-native';

import type { Equipment } from '@/api/generated';
import { zEquipment } from '@/api/generated/zod.gen';
import { Chip, Icon, Text } from '@/components/ui';
import { EQUIPMENT_LABELS } from '@/constants/labels';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { joinClassNames } from '@/utils/joinClassNames';
import { toggleItem } from '@/utils/toggleItem';

import { EQUIPMENT_PRESETS, findPreset } from './equipmentPresets';
import { EquipmentIcon } from './EquipmentIcon';
import { FieldGroup } from './FieldGroup';

interface EquipmentFieldProps {
  /** Null until the user has chosen. An empty list means bodyweight only. */
  value: Equipment[] | null;
  onChange: (equipment: Equipment[]) => void;
  error?: string;
}

export function EquipmentField({ value, onChange, error }: EquipmentFieldProps) {
  const isLargeText = useIsLargeText();
  const selectedPreset = value && findPreset(value);

  return (
    <View className="gap-4">
      <FieldGroup label="Start from" error={error}>
        <View role="radiogroup" aria-label="Start from" className="flex-row flex-wrap gap-x-2">
          {EQUIPMENT_PRESETS.map((preset) => (
            <Chip
              key={preset.label}
              role="radio"
              label={preset.label}
              selected={preset === selectedPreset}
              className="grow basis-[45%]"
              onPress={() => onChange([...preset.equipment].sort())}
            />
          ))}
        </View>
      </FieldGroup>
      <FieldGroup label="What you have">
        <View className="flex-row flex-wrap gap-2">
          {zEquipment.options.map((equipment) => {
            const isSelected = value?.includes(equipment) ?? false;
            return (
              <Pressable
                key={equipment}
                role="checkbox"
                aria-label={EQUIPMENT_LABELS[equipment]}
                aria-checked={isSelected}
                onPress={() => onChange(toggleItem(value ?? [], equipment).sort())}
                className={joinClassNames(
                  'grow items-center gap-1 rounded-card border-[1.5px] px-1 py-2 active:opacity-70',
                  isLargeText ? 'basis-[45%]' : 'basis-[30%]',
                  isSelected ? 'border-accent bg-accent-tint' : 'border-track bg-surface',
                )}
              >
                <EquipmentIcon equipment={equipment} color={isSelected ? 'accent' : 'muted'} />
                <Text variant="captionStrong" className="text-center">
                  {EQUIPMENT_LABELS[equipment]}
                </Text>
                {isSelected && (
                  <View className="absolute right-1.5 top-1.5">
                    <Icon name="checkmark-circle" size={18} color="accent" />
                  </View>
                )}
              </Pressable>
            );
          })}
        </View>
      </FieldGroup>
    </View>
  );
}
