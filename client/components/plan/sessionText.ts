import type { SessionResponse } from '@/api/generated';
import { formatMinutes } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { countPlannedWorkingSets } from '@/utils/totals';

/** "Block 2, week 3" */
export function formatBlockPosition(
  position: Pick<SessionResponse, 'block_number' | 'week_in_block'>,
): string {
  return `Block ${position.block_number}, week ${position.week_in_block}`;
}

/** "13 sets · 44 min" */
export function formatWorkload(session: SessionResponse): string {
  const setCount = countPlannedWorkingSets(session.exercises);
  if (setCount === 0) return 'No sets';
  return `${formatCount(setCount, 'set')} · ${formatMinutes(session.estimated_minutes)}`;
}
