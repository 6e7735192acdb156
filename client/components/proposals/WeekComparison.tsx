import { View } from 'react-native';

import type { Comparison, PlanSummary, ProposalResponse, SessionSummary } from '@/api/generated';
import { Text } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';

import { formatSessionSummary } from './describeSchedule';

/** The part of a proposal that its before and after are drawn from. */
export type ComparedChange = Pick<ProposalResponse, 'title' | 'scope' | 'comparison'>;

function joinSessionNames({ sessions }: PlanSummary): string {
  return sessions.map(({ name }) => name).join();
}

/** True if the week keeps its sessions and more than one changes size, or if it loses them all. */
export function isWeekScaled({ scope, comparison: { before, after } }: ComparedChange): boolean {
  if (scope !== 'template') return false;
  if (before.sessions.length === 0 || after.sessions.length === 0) {
    return before.sessions.length !== after.sessions.length;
  }
  if (joinSessionNames(before) !== joinSessionNames(after)) return false;
  const resizedSessions = before.sessions.filter(
    (session, index) => session.working_set_count !== after.sessions[index]?.working_set_count,
  );
  return resizedSessions.length > 1;
}

/** The week before and after, session by session. Full rest has no sessions on its side. */
export function WeekComparison({ comparison: { before, after } }: { comparison: Comparison }) {
  const sessions = before.sessions.length > 0 ? before.sessions : after.sessions;
  const maxSetCount = Math.max(
    1,
    ...[...before.sessions, ...after.sessions].map((session) => session.working_set_count),
  );

  return (
    <View className="gap-2.5 rounded-control bg-inset px-3 pb-3 pt-2">
      <View aria-hidden className="-mb-1 flex-row gap-3">
        <Text variant="labelStrong" color="muted" className="flex-1">
          Before
        </Text>
        <Text variant="labelStrong" color="muted" className="flex-1">
          After
        </Text>
      </View>
      {sessions.map(({ name }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${name}: ${formatCell(before.sessions[index])} before, ${formatCell(after.sessions[index])} after`}
        >
          <Text variant="captionStrong">{name}</Text>
          <View className="flex-row gap-3">
            <SessionCell session={before.sessions[index]} maxSetCount={maxSetCount} />
            <SessionCell session={after.sessions[index]} maxSetCount={maxSetCount} isAfter />
          </View>
        </View>
      ))}
    </View>
  );
}

function formatCell(session: SessionSummary | undefined): string {
  return session ? formatSessionSummary(session) : 'Rest';
}

interface SessionCellProps {
  session: SessionSummary | undefined;
  maxSetCount: number;
  isAfter?: boolean;
}

function SessionCell({ session, maxSetCount, isAfter = false }: SessionCellProps) {
  const percentage = (100 * (session?.working_set_count ?? 0)) / maxSetCount;

  return (
    <View className="flex-1 justify-between gap-1">
      <Text variant="caption" color={isAfter ? 'text' : 'muted'} tabular>
        {formatCell(session)}
      </Text>
      <View className="h-1.5 rounded-full bg-track">
        <View
          className={joinClassNames('h-full rounded-full', isAfter ? 'bg-accent' : 'bg-muted')}
          style={{ width: `${percentage}%` }}
        />
      </View>
    </View>
  );
}
