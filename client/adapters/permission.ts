import type { PermissionResponse } from 'expo';

/** `denied` means that the app must not prompt, and offers the system's settings instead. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

/** A capability that the user must allow. */
export interface PermissionSource {
  getPermission(): Promise<PermissionState>;
  /** Shows the system's prompt if the state is `undetermined`, and returns the new state. */
  requestPermission(): Promise<PermissionState>;
}

type ExpoPermission = Pick<PermissionResponse, 'granted' | 'canAskAgain'>;

/**
 * `status` is not used. Android reports "denied" also after "Only this time" has expired, and for
 * notifications before the first request.
 */
export function toPermissionState({ granted, canAskAgain }: ExpoPermission): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/**
 * For a permission that a screen requests as it opens. A refusal counts as `denied` until the next
 * launch, because Android would prompt again at once, and a second refusal is permanent.
 */
export function createPermissionSource(
  getResponse: () => Promise<ExpoPermission>,
  requestResponse: () => Promise<ExpoPermission>,
): PermissionSource {
  let wasRefused = false;

  function toState({ granted, canAskAgain }: ExpoPermission): PermissionState {
    return toPermissionState({ granted, canAskAgain: canAskAgain && !wasRefused });
  }

  async function getPermission(): Promise<PermissionState> {
    return toState(await getResponse());
  }

  return {
    getPermission,
    async requestPermission() {
      const state = await getPermission();
      // On Android a request can send the app to the background even if it shows no prompt.
      if (state !== 'undetermined') return state;
      const response = await requestResponse();
      wasRefused = !response.granted;
      return toState(response);
    },
  };
}
