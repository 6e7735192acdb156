import { useState } from 'react';

import { formatRir, OPEN_ENDED_RIR } from '@/components/sets/setLabels';
import { BUTTON_LABELS } from '@/lockScreen/buttons';
import { formatTimer } from '@/utils/formatTimer';
import type { WatchRest, WatchSet } from '@/watch/protocol';

import { FoodButtons, FoodScreen, MealScreen, type FoodScreenName } from './FoodScreens';
import { Bar, Icon, Message, Metrics, Page, Ring, type ScreenProps } from './parts';
import { getActiveRest, stepDial, type Workout } from './watchState';

type SessionProps = ScreenProps & { workout: Workout & { startedAtMs: number } };
type Field = 'weight' | 'count';

const RIR_ROWS = [
  [0, 1],
  [2, OPEN_ENDED_RIR],
];

function RirPicker({ onPick, onBack }: { onPick: (rir: number) => void; onBack: () => void }) {
  return (
    <div className="watch-fill watch-centered">
      <h4>Reps to spare?</h4>
      {RIR_ROWS.map((row) => (
        <div key={row[0]} className="watch-row">
          {row.map((rir) => (
            <button
              key={rir}
              className="watch-primary"
              aria-label={`${formatRir(rir)} to spare`}
              onClick={() => onPick(rir)}
            >
              {formatRir(rir)}
            </button>
          ))}
        </div>
      ))}
      <button onClick={onBack}>Back</button>
    </div>
  );
}

function SetLogger({ set, ...props }: SessionProps & { set: WatchSet }) {
  const { watch, workout } = props;
  const [draft, setDraft] = useState(set);
  const [selectedField, setSelectedField] = useState<Field>(
    set.weight && !set.isCalibration ? 'weight' : 'count',
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const [isAskingRir, setIsAskingRir] = useState(false);
  const isUnusual = (draft.weight?.value ?? 0) > (set.confirmAboveWeight ?? Infinity);

  function stepSelectedDial(direction: 1 | -1) {
    const dial = draft[selectedField];
    if (dial) setDraft({ ...draft, [selectedField]: stepDial(dial, direction) });
    setIsConfirming(false);
  }

  function logSet() {
    if (isUnusual && !isConfirming) setIsConfirming(true);
    else if (set.isCalibration) setIsAskingRir(true);
    else watch.logSet(draft);
  }

  function renderCaption() {
    if (isConfirming) return <p className="watch-warning">Far above your best</p>;
    if (set.isCalibration)
      return <p className="watch-hint">As many good reps as feel comfortable</p>;
    return <Metrics {...props} startedAtMs={workout.startedAtMs} />;
  }

  if (isAskingRir) {
    return (
      <RirPicker onPick={(rir) => watch.logSet(draft, rir)} onBack={() => setIsAskingRir(false)} />
    );
  }
  return (
    <div className="watch-fill" onWheel={({ deltaY }) => stepSelectedDial(deltaY < 0 ? 1 : -1)}>
      <Bar progress={workout.loggedSetCount / (workout.loggedSetCount + workout.sets.length)} />
      <div>
        <h4>{set.exerciseName}</h4>
        {renderCaption()}
      </div>
      <div className="watch-row watch-dials">
        {(['weight', 'count'] as const).map((field) => {
          const dial = draft[field];
          if (!dial) return null;
          return (
            <button
              key={field}
              aria-pressed={field === selectedField}
              onClick={() => setSelectedField(field)}
            >
              <strong>{dial.value}</strong> <small>{dial.label}</small>
            </button>
          );
        })}
      </div>
      <div className="watch-row">
        <button className="watch-round" aria-label="Decrease" onClick={() => stepSelectedDial(-1)}>
          <Icon name="remove" size={22} />
        </button>
        <button className={isConfirming ? 'watch-confirm' : 'watch-primary'} onClick={logSet}>
          {isConfirming ? 'Confirm' : 'Log set'}
        </button>
        <button className="watch-round" aria-label="Increase" onClick={() => stepSelectedDial(1)}>
          <Icon name="add" size={22} />
        </button>
      </div>
    </div>
  );
}

/** "102.5 × 5" or "30 seconds" */
function formatValues({ weight, count }: WatchSet): string {
  return weight ? `${weight.value} × ${count.value}` : `${count.value} ${count.label}`;
}

function RestTimer({ rest, set, ...props }: SessionProps & { rest: WatchRest; set: WatchSet }) {
  const { watch, nowMs, workout } = props;
  const remainingMs = rest.deadlineMs - nowMs;
  return (
    <div className="watch-fill watch-centered">
      <Ring progress={Math.min(1, remainingMs / rest.durationMs)} size={112}>
        <strong role="timer">{formatTimer(Math.ceil(remainingMs / 1000))}</strong>
        <small>{formatValues(set)}</small>
      </Ring>
      <div>
        <p className="watch-next">Next · {set.exerciseName}</p>
        <Metrics {...props} startedAtMs={workout.startedAtMs} />
      </div>
      <div className="watch-row">
        <button onClick={() => watch.extendRest(rest)}>{BUTTON_LABELS.extendRest}</button>
        <button onClick={() => watch.skipRest(rest)}>{BUTTON_LABELS.skipRest}</button>
      </div>
    </div>
  );
}

function getEndLabel(workout: Workout): string {
  return workout.loggedSetCount > 0 ? 'Finish session' : 'Discard session';
}

function SessionOptions({
  watch,
  nowMs,
  workout,
  onClose,
}: SessionProps & { onClose: () => void }) {
  const [screen, setScreen] = useState<FoodScreenName | null>(null);
  const [set] = workout.sets;
  function skipSet(skippedSet: WatchSet) {
    watch.skipSet(skippedSet);
    onClose();
  }

  const foodProps = { watch, nowMs, onClose: () => setScreen(null) };
  if (screen === 'food') return <FoodScreen {...foodProps} />;
  if (screen === 'meal') return <MealScreen {...foodProps} />;
  return (
    <Page nowMs={nowMs} action={{ label: 'Back', icon: 'chevron-back', onClick: onClose }}>
      <div>
        <h4>{workout.name}</h4>
        <p>
          {workout.loggedSetCount} logged · {workout.sets.length} to go
        </p>
      </div>
      {set && <button onClick={() => skipSet(set)}>Skip this set</button>}
      <button className="watch-primary" onClick={() => watch.endSession()}>
        {getEndLabel(workout)}
      </button>
      {watch.getHeartRate() === undefined && (
        <p>To see your heart rate, allow it for Loadstar in the watch’s Settings.</p>
      )}
      <FoodButtons watch={watch} nowMs={nowMs} onOpen={setScreen} />
    </Page>
  );
}

export function SessionScreen(props: SessionProps) {
  const { watch, nowMs, workout } = props;
  const [hasOptionsOpen, setHasOptionsOpen] = useState(false);
  const [set] = workout.sets;
  const rest = getActiveRest(workout, nowMs);

  if (hasOptionsOpen) return <SessionOptions {...props} onClose={() => setHasOptionsOpen(false)} />;
  if (!set) {
    return (
      <Page nowMs={nowMs}>
        <Message icon="checkmark-circle" title="No sets to go" text={workout.name} />
        <button className="watch-primary" onClick={() => watch.endSession()}>
          {getEndLabel(workout)}
        </button>
      </Page>
    );
  }
  const openOptions = () => setHasOptionsOpen(true);
  return (
    <Page
      nowMs={nowMs}
      title={rest ? 'Rest' : set.position}
      action={{ label: 'Options', icon: 'ellipsis-horizontal', onClick: openOptions }}
    >
      {rest ? (
        <RestTimer {...props} rest={rest} set={set} />
      ) : (
        <SetLogger
          key={`${set.key} ${set.weight?.value} ${set.count.value}`}
          {...props}
          set={set}
        />
      )}
    </Page>
  );
}
