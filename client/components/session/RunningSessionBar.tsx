import { useRouter } from 'expo-router';
import { Pressable, View } from 'react-native';

import { getSetName } from '@/components/sets/setLabels';
import { Icon, Text } from '@/components/ui';
import { useActiveSession } from '@/session/hooks';
import { findExercise, formatSetProgress } from '@/session/setPosition';
import type { ActiveSession } from '@/session/types';

import { ElapsedDigits, RestDigits } from './TimerDigits';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

function describeNextSet(session: ActiveSession): string {
  const { currentSet } = session;
  if (!currentSet) return 'Ready to finish';
  return `${getSetName(currentSet)} · ${findExercise(session, currentSet).details.name}`;
}

/** Sits above the tab bar while a session runs, and reopens it. */
export function RunningSessionBar() {
  const router = useRouter();
  const session = useActiveSession();
  if (!session) return null;
  const digitsProps = { variant: 'heading', ...TEXT_PROPS } as const;

  return (
    <View className="bg-background px-2 py-1.5">
      <Pressable
        role="button"
        aria-label={`Return to ${session.name}`}
        accessibilityHint={describeNextSet(session)}
        onPress={() => router.navigate('/session')}
        className="flex-row items-center gap-3 rounded-card bg-overlay py-2 pl-2 pr-4 active:opacity-80"
      >
        <View className="h-10 w-10 items-center justify-center rounded-control bg-overlay-control">
          <Icon name="chevron-up" color="overlayAccent" />
        </View>
        <View className="flex-1">
          <Text variant="bodyStrong" color="overlayText" {...TEXT_PROPS}>
            {session.name}
          </Text>
          <Text variant="caption" color="overlayMuted" {...TEXT_PROPS}>
            {describeNextSet(session)}
          </Text>
        </View>
        <View className="items-end">
          {session.rest ? (
            <RestDigits rest={session.rest} color="overlayAccent" {...digitsProps} />
          ) : (
            <ElapsedDigits startedAt={session.startedAt} color="overlayText" {...digitsProps} />
          )}
          <Text variant="label" color="overlayMuted" {...TEXT_PROPS}>
            {session.rest ? 'Rest' : formatSetProgress(session)}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
