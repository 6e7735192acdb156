import { useState } from 'react';

import type { WatchToday } from '@/watch/protocol';

import { getDeviceSettings } from '../deviceSettings';
import { Bar, Message, Page, Ring, type ScreenProps } from './parts';

type ClosableProps = ScreenProps & { onClose: () => void };

export function FoodScreen({ food, nowMs, onClose }: ClosableProps & Pick<WatchToday, 'food'>) {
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
