import type { Clock } from '@/adapters/clock';
import type { LockScreen, LockScreenAction } from '@/adapters/lockScreen';
import type { SetAlert } from '@/lockScreen/alert';
import type { LockScreenButton } from '@/lockScreen/buttons';
import type { LockScreenContent } from '@/lockScreen/content';
import { createId } from '@/utils/createId';

export class FakeLockScreen implements LockScreen {
  content: LockScreenContent | null = null;
  alert: SetAlert | null = null;
  /** The time of every alert that was scheduled, including those since replaced. */
  readonly scheduledTimes: Date[] = [];
  actions: LockScreenAction[] = [];
  task?: () => Promise<void>;

  async show(content: LockScreenContent): Promise<void> {
    this.content = content;
  }

  async clear(): Promise<void> {
    this.content = null;
  }

  async setAlert(alert: SetAlert | null): Promise<void> {
    this.alert = alert;
    if (alert?.timeMs) this.scheduledTimes.push(new Date(alert.timeMs));
  }

  async listActions(): Promise<LockScreenAction[]> {
    return this.actions;
  }

  async removeAction(id: string): Promise<void> {
    this.actions = this.actions.filter((action) => action.id !== id);
  }

  register(task: () => Promise<void>): void {
    this.task = task;
  }

  getButton(type: LockScreenButton['type'], source = this.content?.buttons): LockScreenButton {
    const button = source?.find((each) => each.type === type);
    if (!button) throw new Error(`The lock screen has no "${type}" button.`);
    return button;
  }

  /** Stores a press without running the app, as native code does while JavaScript is suspended. */
  storePress({ payload }: LockScreenButton, clock: Clock): void {
    this.actions = [...this.actions, { id: createId(), timeMs: clock.now().getTime(), payload }];
  }
}
