import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Comparison, ExerciseChange } from '@/api/generated';
import { Banner, Text } from '@/components/ui';

import { ChangeDetailsSheet } from './ChangeDetailsSheet';
import { ChangeRow } from './ChangeRow';
import { ComparisonTile } from './ComparisonTile';
import { describeChange, getChangedExercise, type DisplayContext } from './describeChange';
import { describeScheduleChanges, formatSessionNames } from './describeSchedule';
import { isWeekScaled, WeekComparison, type ComparedChange } from './WeekComparison';

const MAX_CHANGE_ROW_COUNT = 3;

interface ComparisonProps {
  proposal: ComparedChange;
  context: DisplayContext;
}

export function ComparisonSummary({ proposal, context }: ComparisonProps) {
  const { comparison } = proposal;
  const { changes, date_changes: dateChanges, notices } = comparison;
  const scheduleRows = describeScheduleChanges(comparison);
  const isDateChangeOnly = dateChanges.length > 0 && changes.length === 0;

  return (
    <View className="gap-3">
      {!isDateChangeOnly && <TotalTiles proposal={proposal} />}
      {isWeekScaled(proposal) && <WeekComparison comparison={comparison} />}
      {scheduleRows.map((row, index) => (
        <ChangeRow key={index} {...row} />
      ))}
      {changes.slice(0, MAX_CHANGE_ROW_COUNT).map((change, index) => (
        <ExerciseChangeRow key={index} change={change} allChanges={changes} context={context} />
      ))}
      {changes.length === 0 && !isDateChangeOnly && <NoChangesRow comparison={comparison} />}
      <DetailsLink proposal={proposal} context={context} />
      {notices.map((notice) => (
        <Banner key={notice} tone="warning" message={notice} />
      ))}
    </View>
  );
}

interface ExerciseChangeRowProps {
  change: ExerciseChange;
  allChanges: ExerciseChange[];
  context: DisplayContext;
}

/** Names the sessions of `change` if another row is about the same exercise. */
function ExerciseChangeRow({ change, allChanges, context }: ExerciseChangeRowProps) {
  const { detail, ...description } = describeChange(change, context);
  const exercise = getChangedExercise(change, context);
  const isRepeated = allChanges.some(
    (other) => other !== change && getChangedExercise(other, context) === exercise,
  );

  return (
    <ChangeRow
      {...description}
      detail={isRepeated ? `${formatSessionNames(change)}: ${detail}` : detail}
      exercise={exercise}
    />
  );
}

/** Renders nothing if neither total changes. */
function TotalTiles({ proposal }: { proposal: ComparedChange }) {
  const { before, after } = proposal.comparison;
  const isWholePlan = proposal.scope === 'template';
  const isUnchanged =
    before.working_set_count === after.working_set_count &&
    before.minutes_per_session === after.minutes_per_session;
  if (isUnchanged) return null;

  return (
    <View className="flex-row gap-2">
      <ComparisonTile
        label={isWholePlan ? 'Sets a week' : 'Sets'}
        before={before.working_set_count}
        after={after.working_set_count}
      />
      <ComparisonTile
        label={isWholePlan ? 'Minutes a session' : 'Minutes'}
        before={before.minutes_per_session}
        after={after.minutes_per_session}
      />
    </View>
  );
}

function NoChangesRow({ comparison }: { comparison: Comparison }) {
  if (comparison.after.sessions.length === 0) {
    return <ChangeRow type="skipped" title="No sessions" detail="Your plan waits for you." />;
  }
  return (
    <ChangeRow
      type="unchanged"
      title="Same exercises and sets"
      detail="Your next targets stay as they are."
    />
  );
}

/** Opens the set-by-set comparison. Renders nothing if no exercise changes. */
export function DetailsLink({ proposal, context }: ComparisonProps) {
  const [isDetailsVisible, setIsDetailsVisible] = useState(false);
  const changeCount = proposal.comparison.changes.length;
  if (changeCount === 0) return null;

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsDetailsVisible(true)}
        className="-my-3 min-h-11 justify-center active:opacity-60"
      >
        <Text variant="bodyStrong" color="accent">
          {changeCount > MAX_CHANGE_ROW_COUNT
            ? `See all ${changeCount} changes`
            : 'See it set by set'}
        </Text>
      </Pressable>
      <ChangeDetailsSheet
        proposal={proposal}
        context={context}
        visible={isDetailsVisible}
        onClose={() => setIsDetailsVisible(false)}
      />
    </>
  );
}
