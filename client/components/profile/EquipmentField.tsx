import { View } from 'react-native';

import type { Equipment } from '@/api/generated';
import { zEquipment } from '@/api/generated/zod.gen';
import { Chip } from '@/components/ui';
import { EQUIPMENT_LABELS } from '@/constants/labels';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { toggleItem } from '@/utils/toggleItem';

import { EQUIPMENT_PRESETS, findPreset } from './equipmentPresets';
import { EquipmentIcon } from './EquipmentIcon';
import { FieldGroup } from './FieldGroup';
import { OptionTile } from './OptionTile';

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
          {zEquipment.options.map((equipment) => (
            <OptionTile
              key={equipment}
              role="checkbox"
              label={EQUIPMENT_LABELS[equipment]}
              renderIcon={(color) => <EquipmentIcon equipment={equipment} color={color} />}
              selected={value?.includes(equipment) ?? false}
              className={isLargeText ? 'basis-[45%]' : 'basis-[30%]'}
              onPress={() => onChange(toggleItem(value ?? [], equipment).sort())}
            />
          ))}
        </View>
      </FieldGroup>
    </View>
  );
}
