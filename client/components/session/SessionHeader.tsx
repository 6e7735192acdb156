import { useWindowDimensions, View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button, Icon, ScreenHeader, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionValue } from '@/session/hooks';
import { findExercise, formatSetProgress } from '@/session/setPosition';
import { useOutboxState } from '@/sync/useOutboxState';

import { ElapsedDigits } from './TimerDigits';

/** In a shorter window, revealing the current set scrolls its exercise's name out of view. */
const MIN_TALL_WINDOW_HEIGHT = 740;

interface SessionHeaderProps {
  onMinimize: () => void;
  onFinish: () => void;
}

export function SessionHeader({ onMinimize, onFinish }: SessionHeaderProps) {
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const title = useSessionValue((session) =>
    isWindowShort && session.currentSet
      ? findExercise(session, session.currentSet).details.name
      : session.name,
  );
  const startedAt = useSessionValue((session) => session.startedAt);
  const isComplete = useSessionValue((session) => session.currentSet === null);
  if (title === null || startedAt === null) return null;

  return (
    <>
      <ScreenHeader
        title={title}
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
