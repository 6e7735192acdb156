import * as LiveActivity from 'expo-live-activity';
import { AppState } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import type { LockScreenContent } from '@/lockScreen/content';

import { SESSION_ROUTE } from './lockScreen';
import type { KeyValueStorage } from './storage';

/** An activity outlives the process, and the library cannot list the running ones. */
const ACTIVITY_ID_KEY = 'live-activity-id';
/** A file in assets/liveActivity, which the config plugin copies into the widget extension. */
const IMAGE_NAME = 'logo';

const { dark } = THEME_COLORS;
const CONFIG: LiveActivity.LiveActivityConfig = {
  backgroundColor: dark.surface,
  titleColor: dark.text,
  subtitleColor: dark.overlayMuted,
  progressViewTint: dark.accent,
  progressViewLabelColor: dark.accent,
  deepLinkUrl: SESSION_ROUTE,
  timerType: 'digital',
  padding: 16,
  imagePosition: 'right',
  imageSize: { width: 40, height: 40 },
};

function buildState(content: LockScreenContent): LiveActivity.LiveActivityState {
  const { heading, title, detail, followingSet, rest, progress } = content;
  const setLine = `${heading} · ${detail}`;
  return {
    title,
    subtitle: followingSet && !rest ? `${setLine}\n${followingSet}` : setLine,
    // With a date, the system counts down while the app is suspended.
    progressBar: rest ? { date: rest.deadlineMs } : { progress },
    imageName: IMAGE_NAME,
    dynamicIslandImageName: IMAGE_NAME,
  };
}

/** Runs `operation`, and returns null if it throws an error with `expectedCode`. */
function runUnlessRefused<Result>(expectedCode: string, operation: () => Result): Result | null {
  try {
    return operation();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === expectedCode) return null;
    throw error;
  }
}

export async function showLiveActivity(
  storage: KeyValueStorage,
  content: LockScreenContent,
): Promise<void> {
  const state = buildState(content);
  const id = await storage.getItem(ACTIVITY_ID_KEY);
  if (id !== null) {
    const isUpdated = runUnlessRefused('ERR_ACTIVITY_NOT_FOUND', () => {
      LiveActivity.updateActivity(id, state);
      return true;
    });
    if (isUpdated) return;
  }

  // ActivityKit updates an activity from the background, but starts one only in the foreground.
  if (AppState.currentState === 'background') return;
  const start = () => LiveActivity.startActivity(state, CONFIG);
  const newId = runUnlessRefused('ERR_LIVE_ACTIVITIES_NOT_ENABLED', start);
  if (newId) await storage.setItem(ACTIVITY_ID_KEY, newId);
}

export async function stopLiveActivity(storage: KeyValueStorage): Promise<void> {
  const id = await storage.getItem(ACTIVITY_ID_KEY);
  if (id === null) return;
  runUnlessRefused('ERR_ACTIVITY_NOT_FOUND', () =>
    LiveActivity.stopActivity(id, { title: 'Session over' }),
  );
  await storage.removeItem(ACTIVITY_ID_KEY);
}
