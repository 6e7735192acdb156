import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import type { ProfileResponse } from '@/api/generated';
import { zChangeSchedule } from '@/api/generated/zod.gen';
import { SCHEDULE_MESSAGES } from '@/components/profile/limits';
import { SessionMinutesField } from '@/components/profile/SessionMinutesField';
import { WeekdaysField } from '@/components/profile/WeekdaysField';
import { Text } from '@/components/ui';
import { createResolver } from '@/utils/createResolver';

import { SettingFormScreen } from './SettingFormScreen';

interface ScheduleValues {
  weekdays: number[];
  session_minutes: number | null;
}

const resolver = createResolver(
  z.preprocess(
    (values: ScheduleValues) => ({ ...values, kind: 'change_schedule' }),
    zChangeSchedule,
  ),
  () => SCHEDULE_MESSAGES,
);

export function ScheduleScreen({ profile }: { profile: ProfileResponse }) {
  const values: ScheduleValues = {
    weekdays: profile.weekdays,
    session_minutes: profile.session_minutes,
  };
  const form = useForm({ resolver, values });
  const weekdays = useController({ control: form.control, name: 'weekdays' });
  const minutes = useController({ control: form.control, name: 'session_minutes' });

  return (
    <SettingFormScreen title="Schedule" form={form}>
      <Text color="muted">Your sessions are rebuilt to fit. Every lift keeps its progress.</Text>
      <WeekdaysField {...weekdays.field} error={weekdays.fieldState.error?.message} />
      <SessionMinutesField {...minutes.field} error={minutes.fieldState.error?.message} />
    </SettingFormScreen>
  );
}
