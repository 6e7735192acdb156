import { Pressable, View } from 'react-native';

import type { ExerciseResponse, WeightUnit } from '@/api/generated';
import { RecordMark } from '@/components/sets/RecordMark';
import {
  formatRir,
  getCountUnitLabel,
  getSetName,
  getWeightUnitLabel,
} from '@/components/sets/setLabels';
import { describeWatchOrigin, WatchMark } from '@/components/sets/WatchMark';
import { IconButton, Text, type TextProps } from '@/components/ui';
import type { SessionSet } from '@/session/types';
import { joinClassNames } from '@/utils/joinClassNames';
import { formatCompactSet, formatSet, hasWeight } from '@/utils/prescription';
import { parseSetInput } from '@/utils/setInput';
import { formatWeightNumber } from '@/utils/weight';

const COLUMNS = {
  number: 'w-7 text-center',
  previous: 'flex-1 pl-1',
  weight: 'w-16 text-center',
  count: 'w-10 text-center',
  wideCount: 'w-28 text-center',
  rir: 'w-12 text-center',
};
// The columns have fixed widths. A row's label and its editor carry the same values at full scale.
const MAX_CELL_FONT_SCALE = 1.3;
const MAX_HEADER_FONT_SCALE = 1.1;

const STATUS_BUTTONS = {
  pending: { verb: 'Log', icon: 'checkmark', variant: 'secondary', color: 'muted' },
  logged: { verb: 'Undo', icon: 'checkmark', variant: 'primary', color: 'onAccent' },
  skipped: { verb: 'Restore', icon: 'arrow-undo-outline', variant: 'ghost', color: 'muted' },
} as const;

interface TableProps {
  exercise: ExerciseResponse;
  unit: WeightUnit;
}

type CellProps = TextProps & { column: keyof typeof COLUMNS };

function Cell({ column, ...props }: CellProps) {
  return (
    <Text
      tabular
      variant="caption"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      className={COLUMNS[column]}
      {...props}
    />
  );
}

function HeaderCell(props: CellProps) {
  return <Cell maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} {...props} />;
}

export function SetTableHeader({ exercise, unit }: TableProps) {
  const countLabel = getCountUnitLabel(exercise);
  return (
    <View aria-hidden className="flex-row pb-0.5 pl-1 pr-[52px]">
      <HeaderCell column="number">Set</HeaderCell>
      <HeaderCell column="previous">Last time</HeaderCell>
      {hasWeight(exercise) ? (
        <>
          <HeaderCell column="weight">{getWeightUnitLabel(exercise, unit)}</HeaderCell>
          <HeaderCell column="count">Reps</HeaderCell>
        </>
      ) : (
        <HeaderCell column="wideCount">
          {countLabel.charAt(0).toUpperCase() + countLabel.slice(1)}
        </HeaderCell>
      )}
      <HeaderCell column="rir">{exercise.load_type === 'hold' ? '' : 'Spare'}</HeaderCell>
    </View>
  );
}

function describeSet(set: SessionSet, exercise: ExerciseResponse, unit: WeightUnit): string {
  if (set.status === 'skipped') return `${getSetName(set)}, skipped`;
  const result = parseSetInput(set.input, exercise);
  return [
    getSetName(set),
    set.status === 'logged' && 'logged',
    result && formatSet(result, exercise, unit),
    set.input.rir !== null && `${formatRir(set.input.rir)} to spare`,
    describeWatchOrigin(set.loggedSet),
    set.previousSet && `last time ${formatSet(set.previousSet, exercise, unit)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function ValueCells({ set, exercise, unit }: TableProps & { set: SessionSet }) {
  const { kg, reps, duration_seconds: durationSeconds, rir } = set.input;
  return (
    <>
      {hasWeight(exercise) && (
        <Cell column="weight" variant="value" color="text">
          {kg === null ? '–' : formatWeightNumber(kg, unit)}
        </Cell>
      )}
      <Cell
        column={hasWeight(exercise) ? 'count' : 'wideCount'}
        variant="value"
        color={set.input.is_failed_attempt ? 'warning' : 'text'}
      >
        {durationSeconds ?? reps ?? '–'}
      </Cell>
      <Cell column="rir">{rir === null ? '' : formatRir(rir)}</Cell>
    </>
  );
}

/** The set's result last time. A record, or a log from the watch, is noted in its place. */
function NoteCell({ set, exercise, unit, isRecord }: Omit<SetRowProps, 'onPress' | 'onToggle'>) {
  const watchSet = set.loggedSet?.source === 'watch' ? set.loggedSet : null;
  if (isRecord || watchSet) {
    return (
      <View className={COLUMNS.previous}>
        {isRecord && <RecordMark maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} />}
        {watchSet && <WatchMark set={watchSet} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} />}
      </View>
    );
  }
  const previousText = set.previousSet ? formatCompactSet(set.previousSet, exercise, unit) : '–';
  return <Cell column="previous">{set.kind === 'warmup' ? '' : previousText}</Cell>;
}

interface SetRowProps extends TableProps {
  set: SessionSet;
  isRecord: boolean;
  onPress: () => void;
  /** Logs a pending set, undoes a logged one or restores a skipped one. */
  onToggle: () => void;
}

export function SetRow({ set, exercise, unit, isRecord, onPress, onToggle }: SetRowProps) {
  const { verb, ...buttonProps } = STATUS_BUTTONS[set.status];
  const isWarmup = set.kind === 'warmup';
  const description = describeSet(set, exercise, unit);
  const loggedBackground = isRecord ? 'bg-warning-tint' : 'bg-accent-tint';

  return (
    <View
      className={joinClassNames(
        'flex-row items-center rounded-control pr-2',
        set.status === 'logged' ? loggedBackground : 'bg-transparent',
      )}
    >
      <Pressable
        role="button"
        aria-label={isRecord ? `${description}, new record` : description}
        accessibilityHint={set.status === 'logged' ? 'Corrects or deletes it' : 'Makes it current'}
        onPress={onPress}
        className="min-h-[52px] flex-1 flex-row items-center pl-1 active:opacity-60"
      >
        {isWarmup ? (
          <Cell column="number">W{set.order + 1}</Cell>
        ) : (
          <Cell column="number" variant="body" color={set.status === 'skipped' ? 'muted' : 'text'}>
            {set.order + 1}
          </Cell>
        )}
        {set.status === 'skipped' ? (
          <Cell column="previous">Skipped</Cell>
        ) : (
          <>
            <NoteCell set={set} exercise={exercise} unit={unit} isRecord={isRecord} />
            <ValueCells set={set} exercise={exercise} unit={unit} />
          </>
        )}
      </Pressable>
      <IconButton
        shape="square"
        label={`${verb} ${getSetName(set).toLowerCase()}`}
        onPress={onToggle}
        {...buttonProps}
      />
    </View>
  );
}
