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
