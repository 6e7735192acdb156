import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import type { BodyFatBand, SetupRequest } from '@/api/generated';
import { zSetupRequest } from '@/api/generated/zod.gen';
import { useProfileQuery } from '@/api/profile';
import { CM_PER_INCH } from '@/components/profile/height';
import { getRange } from '@/components/profile/limits';
import { createResolver } from '@/utils/createResolver';

interface SetupValues {
  /** In the user's unit of length. */
  waist: number | null;
  /** Null accepts the estimate. */
  band: BodyFatBand | null;
}

const WAIST_CM_RANGE = getRange(zSetupRequest.shape.waist_cm.unwrap().unwrap());

/** `request` follows the fields as they are edited, and leaves out a waist that is not valid. */
export function useSetupForm() {
  const waistUnit = useProfileQuery().data?.height_unit === 'ft_in' ? 'in' : 'cm';
  const cmPerUnit = waistUnit === 'in' ? CM_PER_INCH : 1;
  const minWaist = Math.ceil(WAIST_CM_RANGE.min / cmPerUnit);
  const maxWaist = Math.floor(WAIST_CM_RANGE.max / cmPerUnit);
  const waistSchema = z.number().min(minWaist).max(maxWaist).nullable();

  const form = useForm<SetupValues>({
    mode: 'onTouched',
    defaultValues: { waist: null, band: null },
    resolver: createResolver(
      z.object({ waist: waistSchema, band: zSetupRequest.shape.body_fat_band.unwrap() }),
      () => ({ waist: `Enter a waist from ${minWaist} to ${maxWaist} ${waistUnit}.` }),
    ),
  });
  const [waist, band] = useWatch({ control: form.control, name: ['waist', 'band'] });
  const validWaist = waistSchema.safeParse(waist).data;
  const request: SetupRequest = {
    waist_cm: validWaist ? validWaist * cmPerUnit : null,
    body_fat_band: band,
  };

  return { form, waistUnit, request };
}

export type SetupForm = ReturnType<typeof useSetupForm>;
