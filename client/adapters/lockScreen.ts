import type { SetAlert } from '@/lockScreen/alert';
import type { LockScreenContent } from '@/lockScreen/content';

/** The route that a tap on the surface or the alert opens. */
export const SESSION_ROUTE = '/session';

/** One press of a button. Native code stores it before JavaScript learns of it. */
export interface LockScreenAction {
  id: string;
  timeMs: number;
  /** The `payload` of the button that was pressed. */
  payload: string;
}

/** The running session outside the app: a Live Activity on iOS, a notification on Android. */
export interface LockScreen {
  show(content: LockScreenContent): Promise<void>;
  clear(): Promise<void>;
  /** Replaces the alert, whether it is scheduled or already delivered. Null removes it. */
  setAlert(alert: SetAlert | null): Promise<void>;
  /** Lists the presses that have not been removed, oldest first. They survive the process. */
  listActions(): Promise<LockScreenAction[]>;
  removeAction(id: string): Promise<void>;
  /**
   * Has the system run `task` after each press and, on Android, when a rest starts. Call it while
   * the entry module loads: the system can start the bundle without mounting a view.
   */
  register(task: () => Promise<void>): void;
}
