import './watch.css';

import { Baloo2_700Bold } from '@expo-google-fonts/baloo-2/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { DISPLAY_FONT } from '@/constants/typography';
import { formatCount } from '@/utils/formatCount';

import { getColorVariables } from '../panel/getColorVariables';
import { useDeviceTime } from '../panel/useDeviceTime';
import { CardioScreen, CardioSummaryScreen } from './CardioScreen';
import { Message, Page, type ScreenProps } from './parts';
import { SessionScreen } from './SessionScreens';
import { SimulatedWatch } from './SimulatedWatch';
import { TodayScreen } from './TodayScreen';
import { getRunningWorkout, type WatchState } from './watchState';

function SetupMessage({ snapshot, needsUpdate }: Pick<WatchState, 'snapshot' | 'needsUpdate'>) {
  if (needsUpdate) {
    return <Message icon="download" title="Update Loadstar" text="Update it on watch and phone." />;
  }
  if (!snapshot) {
    const text = 'Bring your phone close and open Loadstar on it.';
    return <Message icon="phone-portrait" title="No phone yet" text={text} />;
  }
  if (!snapshot.accountId) {
    const text = 'Sign in to Loadstar on your phone.';
    return <Message icon="person-circle" title="Signed out" text={text} />;
  }
  return <Message icon="barbell" title="No plan yet" text="Finish setting up on your phone." />;
}

function WatchScreen(props: ScreenProps) {
  const state = props.watch.getState();
  const workout = getRunningWorkout(state);
  const today = state.needsUpdate ? null : state.snapshot?.today;

  if (state.cardio) return <CardioScreen {...props} cardio={state.cardio} />;
  if (state.cardioSummary) return <CardioSummaryScreen {...props} summary={state.cardioSummary} />;
  if (workout) return <SessionScreen {...props} workout={workout} />;
  if (today) return <TodayScreen {...props} today={today} />;
  return (
    <Page nowMs={props.nowMs}>
      <SetupMessage snapshot={state.snapshot} needsUpdate={state.needsUpdate} />
    </Page>
  );
}

/** A watch, and the conditions that it is in. The mouse wheel is its crown. */
export function WatchSection() {
  useFonts({ [DISPLAY_FONT]: Baloo2_700Bold });
  const [watch] = useState(() => new SimulatedWatch());
  const state = useSyncExternalStore(watch.subscribe, watch.getState);
  const nowMs = useDeviceTime().getTime();
  useEffect(() => watch.connect(), [watch]);
  const variables: Record<string, string> = {
    ...getColorVariables('dark'),
    '--display-font': DISPLAY_FONT,
  };

  return (
    <section>
      <h2>Watch</h2>
      <div className="watch" role="region" aria-label="Watch" style={variables}>
        <div className="watch-screen">
          <WatchScreen watch={watch} nowMs={nowMs} />
        </div>
      </div>
      <label className="row">
        <input
          type="checkbox"
          checked={state.isInRange}
          onChange={(event) => watch.setConditions({ isInRange: event.target.checked })}
        />
        In range of the phone
      </label>
      <label className="row">
        <input
          type="checkbox"
          checked={state.isHeartRateAllowed}
          onChange={(event) => watch.setConditions({ isHeartRateAllowed: event.target.checked })}
        />
        Heart rate allowed
      </label>
      <small>{formatCount(state.events.length, 'unacknowledged event')}</small>
    </section>
  );
}
