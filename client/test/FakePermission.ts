import type { PermissionSource, PermissionState } from '@/adapters/permission';

export class FakePermission implements PermissionSource {
  /** What the user chooses in the system's prompt. */
  promptResult: PermissionState = 'granted';

  constructor(public permission: PermissionState) {}

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }
}
