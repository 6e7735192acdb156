import { useRouter } from 'expo-router';
import { Pressable, View } from 'react-native';

import { getSetName } from '@/components/sets/setLabels';
import { Icon, Text } from '@/components/ui';
import { useActiveSession } from '@/session/hooks';
import type { ActiveSession } from '@/session/types';
import { formatCount } from '@/utils/formatCount';

import { ElapsedDigits, RestDigits } from './TimerDigits';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

function describeNextSet({ currentSet, exercises }: ActiveSession): string {
  const exercise = exercises.find(({ id }) => id === currentSet?.exerciseId);
  if (!currentSet || !exercise) return 'Ready to finish';
  return `${getSetName(currentSet)} · ${exercise.details.name}`;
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
            {session.rest
              ? 'Rest'
              : `${session.loggedSetCount} of ${formatCount(session.totalSetCount, 'set')}`}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
