import { useController } from 'react-hook-form';

import { SessionMinutesField } from '@/components/profile/SessionMinutesField';
import { WeekdaysField } from '@/components/profile/WeekdaysField';

import type { StepProps } from './types';

export function ScheduleStep({ control }: StepProps) {
  const weekdays = useController({ control, name: 'weekdays' });
  const minutes = useController({ control, name: 'session_minutes' });

  return (
    <>
      <WeekdaysField {...weekdays.field} error={weekdays.fieldState.error?.message} />
      <SessionMinutesField {...minutes.field} error={minutes.fieldState.error?.message} />
    </>
  );
}
