import type { PhotoEstimate } from './usePhotoEstimate';

const TITLES: Record<PhotoEstimate['status'], string> = {
  loading: 'Looking at your photo…',
  offline: 'Photo saved',
  unavailable: 'No photo estimates',
  failed: 'No estimate yet',
  notFood: 'No food found',
  unrecognised: 'We don’t know this dish',
  recognised: 'Which one is it?',
};

export function getEstimateTitle(estimate: PhotoEstimate): string {
  const isConfident = estimate.status === 'recognised' && estimate.preselectedItems.length > 0;
  return isConfident ? 'Best match' : TITLES[estimate.status];
}
