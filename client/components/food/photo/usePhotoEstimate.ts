import { ApiError, getErrorMessage } from '@/api/errors';
import type { FoodResponse, MealResponse } from '@/api/generated';
import { useMealEstimateQuery } from '@/api/mealEstimates';
import { useQueuedPhoto, useUploadStatus } from '@/media/hooks';

import { createFoodItem, type MealItem } from '../editor/mealInput';

export type PhotoEstimate =
  | { status: 'loading' | 'offline' | 'unavailable' }
  /** `retry` is null if the server refused the photo itself. */
  | { status: 'failed'; message: string; retry: (() => void) | null }
  | { status: 'notFood' | 'unrecognised'; isSample: boolean }
  | {
      status: 'recognised';
      isSample: boolean;
      candidates: FoodResponse[];
      /** The usual portion of the first candidate, if the server is confident. */
      preselectedItems: MealItem[];
    };

export type PhotoMeal = MealResponse & { photo_storage_key: string };

/** Whether the user has yet to say what is in the meal's photo. */
export function isPhotoDraft(meal: MealResponse): meal is PhotoMeal {
  return meal.status === 'draft' && meal.photo_storage_key !== null && meal.entries.length === 0;
}

/** Follows a photo from the upload queue to its estimate. */
export function usePhotoEstimate(storageKey: string): PhotoEstimate {
  const queuedPhoto = useQueuedPhoto(storageKey);
  const uploadStatus = useUploadStatus(queuedPhoto);
  const { data, error, isFetching, refetch } = useMealEstimateQuery(storageKey, {
    enabled: !queuedPhoto,
  });

  if (queuedPhoto?.refusal) return { status: 'failed', message: queuedPhoto.refusal, retry: null };
  if (uploadStatus === 'offline') return { status: 'offline' };
  if (data === null) return { status: 'unavailable' };
  if (data === undefined) {
    if (!error || isFetching) return { status: 'loading' };
    if (error instanceof ApiError && error.isNetworkError) return { status: 'offline' };
    return { status: 'failed', message: getErrorMessage(error), retry: () => void refetch() };
  }

  const { candidates, is_sample: isSample } = data;
  if (!data.is_food) return { status: 'notFood', isSample };
  const [firstCandidate] = candidates;
  if (!firstCandidate) return { status: 'unrecognised', isSample };
  const preselectedItems = data.is_confident ? [createFoodItem(firstCandidate)] : [];
  return { status: 'recognised', isSample, candidates, preselectedItems };
}
