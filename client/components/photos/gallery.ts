import type { PhotoCheck, ProgressPhotoResponse, WeighInResponse } from '@/api/generated';
import type { QueuedPhoto } from '@/media/PhotoQueue';
import {
  addDaysToDate,
  compareDates,
  countDaysBetween,
  DAYS_PER_WEEK,
  formatFullDate,
} from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';

export interface GalleryPhoto {
  id: string;
  date: string;
  /** Null while the photo is queued, and if the server has no models. */
  check: PhotoCheck | null;
  queued?: QueuedPhoto;
  /** From the nearest weigh-in within MAX_WEIGH_IN_DISTANCE_DAYS. */
  weightKg: number | null;
}

type DailyWeight = Pick<WeighInResponse, 'date' | 'kg'>;

const MAX_WEIGH_IN_DISTANCE_DAYS = 3;

/** Returns the photos newest first. `uploaded` is newest first, and `queued` is oldest first. */
export function buildGallery(
  uploaded: readonly ProgressPhotoResponse[],
  queued: readonly QueuedPhoto[],
  weights: readonly DailyWeight[],
): GalleryPhoto[] {
  const pending = queued
    .filter(({ id }) => !uploaded.some((photo) => photo.id === id))
    .map((photo) => ({ id: photo.id, date: photo.date, check: null, queued: photo }))
    .reverse();
  return [...pending, ...uploaded]
    .sort((first, second) => compareDates(second.date, first.date))
    .map((photo) => ({ ...photo, weightKg: findNearestWeightKg(weights, photo.date) }));
}

function findNearestWeightKg(weights: readonly DailyWeight[], date: string): number | null {
  const dates = listDatesByDistance(date);
  return dates.flatMap((day) => weights.find((weight) => weight.date === day) ?? [])[0]?.kg ?? null;
}

/** `date`, then the day before, then the day after, and so on. */
function listDatesByDistance(date: string): string[] {
  const dates = [date];
  for (let distance = 1; distance <= MAX_WEIGH_IN_DISTANCE_DAYS; distance += 1) {
    dates.push(addDaysToDate(date, -distance), addDaysToDate(date, distance));
  }
  return dates;
}

export function getPhotoLabel({ date }: GalleryPhoto): string {
  return `Photo from ${formatFullDate(date)}`;
}

/** "Same day", "9 days" or, from two weeks, "12 weeks". */
export function formatInterval(firstDate: string, secondDate: string): string {
  const dayCount = Math.abs(countDaysBetween(firstDate, secondDate));
  if (dayCount === 0) return 'Same day';
  if (dayCount < 2 * DAYS_PER_WEEK) return formatCount(dayCount, 'day');
  return formatCount(Math.round(dayCount / DAYS_PER_WEEK), 'week');
}
