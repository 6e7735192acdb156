import type { MealCardResponse, MessageResponse, WeighInCardResponse } from '@/api/generated';
import type { ThreadData } from '@/coach/thread';

import { getItemMeal } from './mergeMeals';
import { getItemWeighIn } from './mergeWeighIns';
import type { OutboxItem } from './outboxItem';

export function mergeMealCard(
  card: MealCardResponse,
  items: readonly OutboxItem[],
): MealCardResponse {
  const item = items.find(({ id }) => id === card.meal.id);
  if (item?.entity !== 'meal') return card;
  const meal = getItemMeal(item);
  if (item.data.is_deleted) return { meal, status: 'discarded' };
  return { meal, status: meal.status === 'saved' ? 'saved' : 'pending' };
}

export function mergeWeighInCard(
  card: WeighInCardResponse,
  items: readonly OutboxItem[],
): WeighInCardResponse {
  const item = items.find(({ id }) => id === card.weigh_in.id);
  if (item?.entity !== 'weigh_in') return card;
  return { weigh_in: getItemWeighIn(item), status: item.data.is_deleted ? 'discarded' : 'saved' };
}

function mergeMessage(message: MessageResponse, items: readonly OutboxItem[]): MessageResponse {
  return {
    ...message,
    meal_card: message.meal_card && mergeMealCard(message.meal_card, items),
    weigh_in_card: message.weigh_in_card && mergeWeighInCard(message.weigh_in_card, items),
  };
}

/** Returns `thread` with `items` applied to its meal and weigh-in cards. */
export function mergeLogCards(thread: ThreadData, items: readonly OutboxItem[]): ThreadData {
  const pages = thread.pages.map((page) => ({
    ...page,
    messages: page.messages.map((message) => mergeMessage(message, items)),
  }));
  return { ...thread, pages };
}
