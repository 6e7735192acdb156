type TaskCommandType = 'runBackgroundTask' | 'runLockScreenTask' | 'runWatchTask';

/** What the device panel, or an end-to-end test, makes the simulated system do to the app. */
export type DeviceCommand = { type: TaskCommandType } | { type: 'tapNotification'; route: string };

const CHANNEL_NAME = 'device-commands';

export function sendDeviceCommand(command: DeviceCommand): void {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.postMessage(command);
  channel.close();
}

export function subscribeToDeviceCommands(listener: (command: DeviceCommand) => void): () => void {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.onmessage = (event: MessageEvent<DeviceCommand>) => listener(event.data);
  return () => channel.close();
}

/** Runs `task` on each command of this `type`. */
export function registerTask(type: TaskCommandType, task: () => Promise<void>): void {
  subscribeToDeviceCommands((command) => {
    if (command.type === type) task().catch((error) => console.warn(`${type} failed`, error));
  });
}
