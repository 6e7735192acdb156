import { router } from 'expo-router';

export function openCapture(): void {
  router.push('/photos/capture');
}

export function openComparison(): void {
  router.push('/photos/compare');
}

export function openPhoto(id: string): void {
  router.push({ pathname: '/photos/view', params: { id } });
}
