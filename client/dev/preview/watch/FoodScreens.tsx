import { useState } from 'react';

import type { WatchToday } from '@/watch/protocol';

import { getDeviceSettings } from '../deviceSettings';
import { Bar, Icon, Message, Page, Ring, type ScreenProps } from './parts';

type ClosableProps = ScreenProps & { onClose: () => void };

export type FoodScreenName = 'food' | 'meal';

/** Null after midnight. */
function getFood({ watch, nowMs }: ScreenProps): WatchToday['food'] {
  const today = watch.getState().snapshot?.today;
  return today && nowMs < today.expiresAtMs ? today.food : null;
}

export function FoodButtons({
  onOpen,
  ...props
}: ScreenProps & { onOpen: (screen: FoodScreenName) => void }) {
  const food = getFood(props);
  return (
    <>
      <button className="watch-item" onClick={() => onOpen('food')}>
        <Ring progress={food?.kcal.progress ?? 0} size={26} />
        {food ? `${food.kcal.amount} ${food.kcal.label}` : 'Food'}
      </button>
      <button className="watch-item" onClick={() => onOpen('meal')}>
        <Icon name="mic" color="accent" size={26} /> Say a meal
      </button>
    </>
  );
}

export function FoodScreen({ watch, nowMs, onClose }: ClosableProps) {
  const food = getFood({ watch, nowMs });
  return (
    <Page
      nowMs={nowMs}
      title="Food"
      action={{ label: 'Back', icon: 'chevron-back', onClick: onClose }}
    >
      {food ? (
        <div className="watch-fill watch-centered">
          <Ring progress={food.kcal.progress} size={112}>
            <strong>{food.kcal.amount}</strong> <small>{food.kcal.label}</small>
          </Ring>
          {(['protein', 'carbs', 'fat'] as const).map((macro) => (
            <p key={macro} className="watch-macro">
              {food[macro].label} <b>{food[macro].amount}</b>
              <Bar progress={food[macro].progress} color={macro} />
            </p>
          ))}
        </div>
      ) : (
        <Message icon="restaurant" title="No totals yet" text="Open Loadstar on your phone." />
      )}
    </Page>
  );
}

/** The panel's "Dictation hears" field stands in for the system's dictation screen. */
export function MealScreen({ watch, nowMs, onClose }: ClosableProps) {
  const [text] = useState(() => getDeviceSettings().transcript.trim());
  const [isSaved, setIsSaved] = useState(false);

  function saveMeal() {
    watch.logMeal(text);
    setIsSaved(true);
  }

  return (
    <Page
      nowMs={nowMs}
      title="Meal"
      action={{ label: 'Back', icon: 'chevron-back', onClick: onClose }}
    >
      {!text && <Message icon="mic-off" title="Nothing heard" text="Go back and try again." />}
      {text && !isSaved && (
        <>
          <blockquote>“{text}”</blockquote>
          <button className="watch-primary" onClick={saveMeal}>
            Send to phone
          </button>
        </>
      )}
      {isSaved && (
        <>
          <Message icon="checkmark-circle" title="Draft saved" text="Confirm it on your phone." />
          <button onClick={onClose}>Done</button>
        </>
      )}
    </Page>
  );
}
