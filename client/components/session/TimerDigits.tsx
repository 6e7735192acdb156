import { Text, type TextProps } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { getRemainingSeconds, type Rest } from '@/session/rest';
import { formatTimer } from '@/utils/formatTimer';

// Each timer is a leaf component, so that a tick renders nothing else.

export function ElapsedDigits({ startedAt, ...props }: TextProps & { startedAt: string }) {
  const seconds = useClockValue((now) => Math.floor((+now - Date.parse(startedAt)) / 1000));
  return (
    <Text tabular {...props}>
      {formatTimer(seconds)}
    </Text>
  );
}

export function RestDigits({ rest, ...props }: TextProps & { rest: Rest }) {
  const seconds = useClockValue((now) => getRemainingSeconds(rest, now));
  return (
    <Text tabular role="timer" {...props}>
      {formatTimer(seconds)}
    </Text>
  );
}
