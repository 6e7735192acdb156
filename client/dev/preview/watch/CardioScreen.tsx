import { useState } from 'react';

import { CARDIO_LABELS } from '@/constants/labels';
import { formatTimer } from '@/utils/formatTimer';

import { Message, Metrics, Page, type ScreenProps } from './parts';
import type { WatchState } from './watchState';

type CardioScreenProps = ScreenProps & { cardio: NonNullable<WatchState['cardio']> };

export function CardioScreen({ cardio, ...props }: CardioScreenProps) {
  const { watch, nowMs } = props;
  const [isDiscarding, setIsDiscarding] = useState(false);

  if (isDiscarding) {
    const close = () => setIsDiscarding(false);
    return (
      <Page nowMs={nowMs} action={{ label: 'Back', icon: 'chevron-back', onClick: close }}>
        <Message icon="trash" title={`Discard this ${cardio.type}?`} text="It won’t be logged." />
        <button className="watch-confirm" onClick={() => watch.discardCardio()}>
          Discard
        </button>
      </Page>
    );
  }
  return (
    <Page
      nowMs={nowMs}
      title={CARDIO_LABELS[cardio.type]}
      action={{ label: 'Discard', icon: 'close', onClick: () => setIsDiscarding(true) }}
    >
      <div className="watch-message">
        <strong role="timer" className="watch-elapsed">
          {formatTimer((nowMs - cardio.startedAtMs) / 1000)}
        </strong>
        <Metrics {...props} startedAtMs={cardio.startedAtMs} />
      </div>
      <button className="watch-primary" onClick={() => watch.finishCardio()}>
        Finish {cardio.type}
      </button>
    </Page>
  );
}

type CardioSummaryProps = ScreenProps & { summary: NonNullable<WatchState['cardioSummary']> };

export function CardioSummaryScreen({ watch, nowMs, summary }: CardioSummaryProps) {
  const { type, durationMs, kcal, averageHeartRateBpm: bpm } = summary;
  const totals = [formatTimer(durationMs / 1000), kcal && `${kcal} kcal`, bpm && `${bpm} bpm`];
  return (
    <Page nowMs={nowMs}>
      <Message
        icon="checkmark-circle"
        title={`${CARDIO_LABELS[type]} saved`}
        text={totals.filter(Boolean).join(' · ')}
      />
      <button className="watch-primary" onClick={() => watch.dismissCardioSummary()}>
        Done
      </button>
    </Page>
  );
}
