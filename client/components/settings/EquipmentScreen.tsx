import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import type { Equipment, ProfileResponse } from '@/api/generated';
import { zChangeEquipment } from '@/api/generated/zod.gen';
import { EquipmentField } from '@/components/profile/EquipmentField';
import { getEffectiveMaxDumbbellKg } from '@/components/profile/equipmentPresets';
import {
  BAR_KG_RANGE,
  MAX_DUMBBELL_KG_RANGE,
  describeWeightRange,
} from '@/components/profile/limits';
import { MaxDumbbellField } from '@/components/profile/MaxDumbbellField';
import { WeightField } from '@/components/profile/WeightField';
import { createResolver } from '@/utils/createResolver';

import { LoadStepsGroup } from './LoadStepsGroup';
import { SettingFormScreen } from './SettingFormScreen';

interface EquipmentValues {
  equipment: Equipment[];
  bar_kg: number | null;
  max_dumbbell_kg: number | null;
}

function createEquipmentResolver(profile: ProfileResponse) {
  const schema = z.preprocess(
    (values: EquipmentValues) => ({
      kind: 'change_equipment',
      equipment: values.equipment,
      bar_kg: values.equipment.includes('barbell') ? values.bar_kg : profile.bar_kg,
      max_dumbbell_kg: getEffectiveMaxDumbbellKg(values),
    }),
    zChangeEquipment,
  );
  return createResolver(schema, () => ({
    bar_kg: describeWeightRange(BAR_KG_RANGE, profile.weight_unit),
    max_dumbbell_kg: describeWeightRange(MAX_DUMBBELL_KG_RANGE, profile.weight_unit),
  }));
}

export function EquipmentScreen({ profile }: { profile: ProfileResponse }) {
  const values: EquipmentValues = {
    equipment: profile.equipment,
    bar_kg: profile.bar_kg,
    max_dumbbell_kg: profile.max_dumbbell_kg,
  };
  const form = useForm({ resolver: createEquipmentResolver(profile), values });
  const equipment = useController({ control: form.control, name: 'equipment' }).field;
  const bar = useController({ control: form.control, name: 'bar_kg' });
  const maxDumbbell = useController({ control: form.control, name: 'max_dumbbell_kg' });

  return (
    <SettingFormScreen title="Equipment" form={form}>
      <EquipmentField value={equipment.value} onChange={equipment.onChange} />
      {equipment.value.includes('barbell') && (
        <WeightField
          label="Bar weight"
          hint="The empty bar. Plates are counted on top of it."
          unit={profile.weight_unit}
          {...bar.field}
          error={bar.fieldState.error?.message}
        />
      )}
      {equipment.value.includes('dumbbells') && (
        <MaxDumbbellField
          unit={profile.weight_unit}
          {...maxDumbbell.field}
          error={maxDumbbell.fieldState.error?.message}
        />
      )}
      <LoadStepsGroup profile={profile} />
    </SettingFormScreen>
  );
}
