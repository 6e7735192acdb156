import { useState } from 'react';
import { View } from 'react-native';

import type { CardioType } from '@/api/generated';
import { useCardioWrite } from '@/cardio/hooks';
import { getElapsedMinutes, getElapsedSeconds, type CardioTimer } from '@/cardio/timer';
import { ProgressRing } from '@/components/today/ProgressRing';
import {
  Button,
  ConfirmDialog,
  IconButton,
  Screen,
  ScreenHeader,
  Sheet,
  Text,
} from '@/components/ui';
import { CARDIO_LABELS } from '@/constants/labels';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useClockValue } from '@/hooks/useClockValue';
import { formatMinutes } from '@/utils/dates';
import { formatTimer } from '@/utils/formatTimer';
import { goBack } from '@/utils/goBack';

import { CARDIO_ICONS } from './cardioText';
import { MinutesForm } from './MinutesForm';

/** A longer timer was probably left running, so its minutes are confirmed before they are logged. */
const MAX_UNCONFIRMED_MINUTES = 180;
/** One turn of the ring when nothing is planned. */
const DEFAULT_RING_MINUTES = 60;
const RING_SIZE = 260;

interface CardioTimerScreenProps {
  timer: CardioTimer;
  plannedMinutes: number | undefined;
  onLogged: (type: CardioType, minutes: number) => void;
}

export function CardioTimerScreen({ timer, plannedMinutes, onLogged }: CardioTimerScreenProps) {
  const { clock } = useServices();
  const { cardioStore } = useAccount();
  const { runWrite, isWriting } = useCardioWrite();
  const [prompt, setPrompt] = useState<'discard' | 'minutes' | null>(null);
  const isPaused = timer.pausedAtMs !== null;

  function logMinutes(minutes: number) {
    runWrite(async () => {
      await cardioStore.finishTimer(minutes);
      onLogged(timer.type, minutes);
    });
  }

  function finishTimer() {
    const minutes = getElapsedMinutes(timer, clock.now());
    if (minutes > MAX_UNCONFIRMED_MINUTES) setPrompt('minutes');
    else logMinutes(minutes);
  }

  async function discardTimer() {
    setPrompt(null);
    await cardioStore.discardTimer();
    goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={CARDIO_LABELS[timer.type]}
          navigation={{ type: 'minimize', onPress: goBack }}
          actions={
            <IconButton
              icon="trash-outline"
              label={`Discard ${timer.type}`}
              onPress={() => setPrompt('discard')}
            />
          }
        />
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? 'play' : 'pause'}
            variant="secondary"
            className="grow basis-2/5"
            onPress={() =>
              runWrite(() => (isPaused ? cardioStore.resumeTimer() : cardioStore.pauseTimer()))
            }
          />
          <Button
            label="Finish"
            icon="checkmark"
            className="grow basis-2/5"
            loading={isWriting}
            onPress={finishTimer}
          />
        </View>
      }
    >
      <View className="grow items-center justify-center gap-6">
        <TimerRing timer={timer} plannedMinutes={plannedMinutes} />
        <Text color="muted" className="px-6 text-center">
          {isPaused
            ? 'Paused time doesn’t count.'
            : 'The timer keeps going if you lock your phone or close the app.'}
        </Text>
      </View>
      <ConfirmDialog
        visible={prompt === 'discard'}
        destructive
        title={`Discard this ${timer.type}?`}
        message="It won’t be logged."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={() => runWrite(discardTimer)}
        onCancel={() => setPrompt(null)}
      />
      <Sheet
        visible={prompt === 'minutes'}
        onClose={() => setPrompt(null)}
        title={`How long was your ${timer.type}?`}
        subtitle="The timer has run for over 3 hours."
      >
        <MinutesForm
          initialMinutes={plannedMinutes}
          submitLabel={`Log ${timer.type}`}
          isSubmitting={isWriting}
          onSubmit={logMinutes}
        />
      </Sheet>
    </Screen>
  );
}

function TimerRing({ timer, plannedMinutes }: Omit<CardioTimerScreenProps, 'onLogged'>) {
  const elapsedSeconds = useClockValue((now) => getElapsedSeconds(timer, now));
  const isPaused = timer.pausedAtMs !== null;
  const progress = Math.min(1, elapsedSeconds / 60 / (plannedMinutes ?? DEFAULT_RING_MINUTES));
  const runningCaption = plannedMinutes ? `of ${formatMinutes(plannedMinutes)}` : 'elapsed';

  return (
    <ProgressRing
      progress={progress}
      icon={CARDIO_ICONS[timer.type]}
      color={isPaused ? 'muted' : 'accent'}
      size={RING_SIZE}
    >
      <Text role="timer" variant="hero" tabular maxFontSizeMultiplier={1.2}>
        {formatTimer(elapsedSeconds)}
      </Text>
      <Text color="muted">{isPaused ? 'Paused' : runningCaption}</Text>
    </ProgressRing>
  );
}
