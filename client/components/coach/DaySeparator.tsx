import { format } from 'date-fns';

import { Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate, getLocalDate } from '@/utils/dates';

/** `time` is that of the day's first message. */
export function DaySeparator({ time }: { time: Date }) {
  const today = useToday();
  return (
    <Text variant="labelStrong" color="muted" className="pb-2 pt-3 text-center">
      {formatRelativeDate(getLocalDate(time), today)} · {format(time, 'HH:mm')}
    </Text>
  );
}
