import type { Reason } from '@/api/generated';
import { Badge } from '@/components/ui';

/** Shows how a target differs from the last set performed, and nothing when it is the same. */
export function TrendBadge({ reason }: { reason: Reason }) {
  if (reason.trend === 'new') return <Badge label="New" />;
  if (reason.change_label === null) return null;

  const isUp = reason.trend === 'up';
  return (
    <Badge
      label={reason.change_label}
      aria-label={`${isUp ? 'Up' : 'Down'} ${reason.change_label}`}
      icon={isUp ? 'arrow-up' : 'arrow-down'}
      tone={isUp ? 'accent' : 'info'}
    />
  );
}
