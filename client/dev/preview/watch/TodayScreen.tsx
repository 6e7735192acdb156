import { useState } from 'react';

import { CARDIO_ICONS } from '@/components/cardio/cardioText';
import { CARDIO_LABELS } from '@/constants/labels';
import type { WatchToday } from '@/watch/protocol';

import { FoodButtons, FoodScreen, MealScreen, type FoodScreenName } from './FoodScreens';
import { Icon, Page, type ScreenProps } from './parts';
import { getWorkout, listAccountEvents } from './watchState';

const DAY_HEADINGS = {
  rest: { icon: 'moon', title: 'Rest day' },
  done: { icon: 'checkmark-circle', title: 'Session done' },
  empty: { icon: 'calendar', title: 'Nothing planned' },
} as const;

function DayCard({ kind, detail }: { kind: keyof typeof DAY_HEADINGS; detail: string | null }) {
  return (
    <div className="watch-card watch-day">
      <Icon name={DAY_HEADINGS[kind].icon} color="accent" size={26} />
      <div>
        <h4>{DAY_HEADINGS[kind].title}</h4>
        <p>{detail}</p>
      </div>
    </div>
  );
}

function SyncStatus({ watch }: Pick<ScreenProps, 'watch'>) {
  const state = watch.getState();
  const unsentCount = listAccountEvents(state).length;
  if (state.rejectedCount > 0) {
    return (
      <button className="watch-notice watch-warning" onClick={() => watch.dismissRejections()}>
        <Icon name="warning" color="warning" size={16} />
        {state.rejectedCount} not saved. Check your log on your phone.
      </button>
    );
  }
  if (state.isInRange) return null;
  return (
    <p className="watch-notice">
      <Icon name="phone-portrait-outline" color="muted" size={16} />
      {unsentCount > 0 ? 'No phone · saved on watch' : 'No phone · logs sync later'}
    </p>
  );
}

export function TodayScreen({ today, ...props }: ScreenProps & { today: WatchToday }) {
  const { watch, nowMs } = props;
  const [screen, setScreen] = useState<FoodScreenName | null>(null);
  const close = () => setScreen(null);
  const isCurrent = nowMs < today.expiresAtMs;
  const workout = getWorkout(watch.getState());
  const nextWorkout = workout?.isFinished ? null : workout;
  // After midnight the watch knows only which session is next.
  const kindAfterMidnight = workout ? 'training' : 'empty';
  const kind = isCurrent ? today.kind : kindAfterMidnight;

  if (screen === 'food') return <FoodScreen {...props} onClose={close} />;
  if (screen === 'meal') return <MealScreen {...props} onClose={close} />;

  const sessionCard = nextWorkout && (
    <div className="watch-card">
      <div>
        <h4>{nextWorkout.name}</h4>
        <p>{nextWorkout.detail}</p>
      </div>
      <button
        className={kind === 'training' ? 'watch-primary' : undefined}
        onClick={() => watch.startSession()}
      >
        {kind === 'training' ? 'Start session' : 'Start now'}
      </button>
    </div>
  );

  return (
    <Page nowMs={nowMs} title="Today">
      <SyncStatus watch={watch} />
      {workout?.isFinished && <DayCard kind="done" detail="Saved on watch" />}
      {!workout?.isFinished &&
        (kind === 'training' ? sessionCard : <DayCard kind={kind} detail={today.detail} />)}
      <FoodButtons {...props} onOpen={setScreen} />
      <div className="watch-row">
        {(['walk', 'run'] as const).map((type) => (
          <button key={type} className="watch-item" onClick={() => watch.startCardio(type)}>
            <Icon name={CARDIO_ICONS[type]} color="accent" size={22} />
            {CARDIO_LABELS[type]}
          </button>
        ))}
      </div>
      {kind !== 'training' && sessionCard}
      {nextWorkout?.exercises.map(({ name, detail }) => (
        <p key={name} className="watch-exercise">
          <b>{name}</b> {detail}
        </p>
      ))}
    </Page>
  );
}
