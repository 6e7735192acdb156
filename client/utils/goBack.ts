import { router, type Href } from 'expo-router';

/** Opens `fallback` if there is no earlier screen, as after a deep link. */
export function goBackOrOpen(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens Today if there is no earlier screen. */
export function goBack(): void {
  goBackOrOpen('/');
}
