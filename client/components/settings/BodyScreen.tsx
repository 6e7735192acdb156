import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import type { NutritionTargetsResponse, ProfileResponse, Sex } from '@/api/generated';
import { zProfileUpdateRequest } from '@/api/generated/zod.gen';
import { getTargetsOn, useNutritionTargetsQuery } from '@/api/nutritionTargets';
import { ImperialHeightField } from '@/components/profile/ImperialHeightField';
import {
  MIN_AGE,
  describeBirthYearError,
  describeHeightRange,
  getRange,
} from '@/components/profile/limits';
import { SexField } from '@/components/profile/SexField';
import { NumberField, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { createResolver } from '@/utils/createResolver';

import { ProfileFormScreen } from './ProfileFormScreen';

interface BodyValues {
  sex: Sex;
  birth_year: number | null;
  height_cm: number | null;
  max_protein_g: number | null;
}

const { shape } = zProfileUpdateRequest;
const PROTEIN_RANGE = getRange(shape.max_protein_g.unwrap().unwrap());

function createBodyResolver({ height_unit }: ProfileResponse, currentYear: number) {
  const schema = z.object({
    sex: shape.sex,
    birth_year: shape.birth_year
      .unwrap()
      .unwrap()
      .lte(currentYear - MIN_AGE),
    height_cm: shape.height_cm.unwrap().unwrap(),
    max_protein_g: shape.max_protein_g,
  });
  return createResolver(
    z.preprocess((values: BodyValues) => values, schema),
    (values) => ({
      birth_year: describeBirthYearError(values.birth_year, currentYear),
      height_cm: describeHeightRange(height_unit),
      max_protein_g: `Enter ${PROTEIN_RANGE.min} to ${PROTEIN_RANGE.max} whole grams.`,
    }),
  );
}

function describeProteinTarget(
  targets: NutritionTargetsResponse | undefined,
  today: string,
): string {
  const suggestedG = targets?.suggested_max_protein_g;
  return [
    targets && `Your target is ${getTargetsOn(targets, today).protein_g} g.`,
    suggestedG && `${suggestedG} g is plenty for your height.`,
    'Leave this empty to follow your weight, or set it if you’ve been advised to eat less protein.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function BodyScreen({ profile }: { profile: ProfileResponse }) {
  const { clock } = useServices();
  const today = useToday();
  const targets = useNutritionTargetsQuery().data;
  const form = useForm({
    resolver: createBodyResolver(profile, clock.now().getFullYear()),
    defaultValues: {
      sex: profile.sex,
      birth_year: profile.birth_year,
      height_cm: profile.height_cm,
      max_protein_g: profile.max_protein_g,
    },
  });
  const sex = useController({ control: form.control, name: 'sex' }).field;
  const birthYear = useController({ control: form.control, name: 'birth_year' }).field;
  const height = useController({ control: form.control, name: 'height_cm' }).field;
  const protein = useController({ control: form.control, name: 'max_protein_g' }).field;
  const { errors } = form.formState;

  return (
    <ProfileFormScreen title="Body and protein" savedMessage="Details saved" form={form}>
      <Text color="muted">Your food targets come from these and your latest weigh-in.</Text>
      <SexField value={sex.value} onChange={sex.onChange} />
      <NumberField
        label="Birth year"
        integer
        maxLength={4}
        {...birthYear}
        error={errors.birth_year?.message}
      />
      {profile.height_unit === 'cm' ? (
        <NumberField
          label="Height"
          unit="cm"
          maxLength={5}
          {...height}
          error={errors.height_cm?.message}
        />
      ) : (
        <ImperialHeightField
          initialCm={profile.height_cm}
          onChange={height.onChange}
          error={errors.height_cm?.message}
        />
      )}
      <NumberField
        label="Lower protein target (optional)"
        unit="g a day"
        hint={describeProteinTarget(targets, today)}
        integer
        maxLength={3}
        {...protein}
        error={errors.max_protein_g?.message}
      />
    </ProfileFormScreen>
  );
}
