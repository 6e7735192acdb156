import { router } from 'expo-router';

import { useCardioTimer } from '@/cardio/hooks';
import { getElapsedSeconds, type CardioTimer } from '@/cardio/timer';
import { Card, Icon, Text } from '@/components/ui';
import { CARDIO_LABELS } from '@/constants/labels';
import { useClockValue } from '@/hooks/useClockValue';
import { formatTimer } from '@/utils/formatTimer';

import { CardioRow } from './CardioRow';

/** Leads back to the walk or run being timed. Renders nothing if there is none. */
export function CardioTimerCard() {
  const timer = useCardioTimer();
  if (!timer) return null;

  return (
    <Card highlighted padded={false} className="p-3" onPress={() => router.push('/cardio')}>
      <CardioRow
        type={timer.type}
        title={CARDIO_LABELS[timer.type]}
        detail={timer.pausedAtMs === null ? 'In progress' : 'Paused'}
        trailing={
          <>
            <ElapsedTime timer={timer} />
            <Icon name="chevron-forward" size={18} color="muted" />
          </>
        }
      />
    </Card>
  );
}

function ElapsedTime({ timer }: { timer: CardioTimer }) {
  const elapsedSeconds = useClockValue((now) => getElapsedSeconds(timer, now));
  return (
    <Text variant="title" tabular>
      {formatTimer(elapsedSeconds)}
    </Text>
  );
}
