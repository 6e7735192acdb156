import type { LocalNotification, Notifications } from '@/adapters/notifications';
import type { PermissionState } from '@/adapters/permission';

import { FakePermission } from './FakePermission';

export class FakeNotifications extends FakePermission implements Notifications {
  /** Every notification passed to `schedule`, including those since replaced or cancelled. */
  readonly history: LocalNotification[] = [];
  readonly openSettings = jest.fn(async () => {});
  private readonly active = new Map<string, LocalNotification>();
  private readonly tapListeners = new Set<(route: string) => void>();

  constructor(permission: PermissionState = 'granted') {
    super(permission);
  }

  /** Returns the notifications that are scheduled or delivered. */
  listActive(): LocalNotification[] {
    return [...this.active.values()];
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.history.push(notification);
    this.active.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.active.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.active.clear();
  }

  subscribeToTaps(listener: (route: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  emitTap(route: string): void {
    this.tapListeners.forEach((listener) => listener(route));
  }
}
