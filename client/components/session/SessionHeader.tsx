import { View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button, Icon, ScreenHeader, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionValue } from '@/session/hooks';
import { formatSetProgress } from '@/session/setPosition';
import { useOutboxState } from '@/sync/useOutboxState';

import { ElapsedDigits } from './TimerDigits';

interface SessionHeaderProps {
  /** Replaces the session's name with that of the expanded exercise. */
  isExerciseNameHidden: boolean;
  onMinimize: () => void;
  onFinish: () => void;
}

export function SessionHeader({ isExerciseNameHidden, onMinimize, onFinish }: SessionHeaderProps) {
  const title = useSessionValue(({ name, exercises, expandedExerciseId }) => {
    const exercise = exercises.find(({ id }) => id === expandedExerciseId);
    return isExerciseNameHidden && exercise ? exercise.details.name : name;
  });
  const startedAt = useSessionValue((session) => session.startedAt);
  const isComplete = useSessionValue((session) => session.currentSet === null);
  if (title === null || startedAt === null) return null;

  return (
    <>
      <ScreenHeader
        title={title}
        maxTitleLineCount={1}
        navigation={{ type: 'minimize', onPress: onMinimize }}
        subtitle={
          <>
            <ElapsedDigits startedAt={startedAt} variant="caption" color="muted" /> · <SetCount />
          </>
        }
        actions={
          <Button
            label="Finish"
            variant={isComplete ? 'primary' : 'secondary'}
            size="small"
            onPress={onFinish}
          />
        }
      />
      <SaveStatus />
    </>
  );
}

function SetCount() {
  const text = useSessionValue(formatSetProgress);
  return (
    <Text tabular variant="caption" color="muted">
      {text}
    </Text>
  );
}

/** One quiet line while the server is out of reach. Only a refused write gets the banner. */
function SaveStatus() {
  const isOnline = useIsOnline();
  const { items, hasSendFailed } = useOutboxState();

  if (items.some((item) => item.problem)) return <SyncBanner />;
  if (isOnline && !(hasSendFailed && items.length > 0)) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-1.5 pt-0.5">
      <Icon name="cloud-offline-outline" size={14} color="muted" />
      <Text variant="label" color="muted" className="shrink">
        Offline · sets are saved on this phone
      </Text>
    </View>
  );
}
