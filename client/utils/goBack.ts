import { router } from 'expo-router';

/** Opens Today if there is no earlier screen, as after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
