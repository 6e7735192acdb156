import { View } from 'react-native';

import { Sheet, Text } from '@/components/ui';

import { ChangeRow } from './ChangeRow';
import {
  compareSets,
  describeChange,
  getChangedExercise,
  type ComparisonRow,
  type DisplayContext,
} from './describeChange';
import { compareSessions, formatSessionNames } from './describeSchedule';
import type { ComparedChange } from './WeekComparison';

interface ChangeDetailsSheetProps {
  proposal: ComparedChange;
  context: DisplayContext;
  visible: boolean;
  onClose: () => void;
}

export function ChangeDetailsSheet({ proposal, context, ...props }: ChangeDetailsSheetProps) {
  return (
    <Sheet title="Set by set" subtitle={proposal.title} {...props}>
      <View className="pb-2">
        <ComparisonTable rows={compareSessions(proposal.comparison)} />
      </View>
      {proposal.comparison.changes.map((change, index) => (
        <View key={index} className="gap-2 pb-2">
          <ChangeRow
            {...describeChange(change, context)}
            exercise={getChangedExercise(change, context)}
            detail={formatSessionNames(change)}
          />
          <ComparisonTable rows={compareSets(change, context)} />
        </View>
      ))}
    </Sheet>
  );
}

function ComparisonTable({ rows }: { rows: ComparisonRow[] }) {
  return (
    <View className="gap-1.5 rounded-control bg-inset px-3 py-2.5">
      <View aria-hidden className="flex-row gap-2">
        <View className="w-[26%]" />
        <Text variant="label" color="muted" className="flex-1">
          Before
        </Text>
        <Text variant="label" color="muted" className="flex-1">
          After
        </Text>
      </View>
      {rows.map(({ label, before, after }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${before ?? 'none'} before, ${after ?? 'none'} after`}
          className="flex-row gap-2"
        >
          <Text variant="caption" color="muted" className="w-[26%]">
            {label}
          </Text>
          <Text variant="caption" color="muted" tabular className="flex-1">
            {before ?? '–'}
          </Text>
          <Text variant={before === after ? 'caption' : 'captionStrong'} tabular className="flex-1">
            {after ?? '–'}
          </Text>
        </View>
      ))}
    </View>
  );
}
