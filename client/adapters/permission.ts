/** `denied` means that only the system's settings can grant the permission. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

/** A capability that the user must allow. */
export interface PermissionSource {
  getPermission(): Promise<PermissionState>;
  /** Shows the system's prompt if the state is `undetermined`, and returns the new state. */
  requestPermission(): Promise<PermissionState>;
}
