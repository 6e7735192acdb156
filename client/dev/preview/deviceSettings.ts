import { z } from 'zod';

import { alertSchema } from '@/lockScreen/alert';
import { contentSchema } from '@/lockScreen/content';

import { storeSettingsSchema } from '../fakeEntitlements';

/** The localStorage key of the simulated device. End-to-end tests write it before the page loads. */
const STORAGE_KEY = 'device-settings';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']).default('undetermined');

const notificationSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  route: z.string(),
  timeMs: z.number(),
});

const actionSchema = z.object({ id: z.string(), timeMs: z.number(), payload: z.string() });

const deviceSettingsSchema = z.object({
  apiBaseUrl: z.string().default(process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000'),
  isOffline: z.boolean().default(false),
  clockOffsetMs: z.number().default(0),
  ...storeSettingsSchema.shape,
  notificationPermission: permissionSchema,
  microphonePermission: permissionSchema,
  cameraPermission: permissionSchema,
  /** The digits of the barcode that the camera sees. Empty for none. */
  barcode: z.string().default(''),
  /** What the camera and the library return: a name in scenes.ts, or a data URL. Any other value fails. */
  cameraScene: z.string().default('automatic'),
  transcript: z.string().default('I only have 30 minutes today'),
  notifications: z.array(notificationSchema).default([]),
  lockScreenContent: contentSchema.nullable().default(null),
  lockScreenAlert: alertSchema.nullable().default(null),
  lockScreenActions: z.array(actionSchema).default([]),
  /** Newest first. */
  spokenCues: z.array(z.string()).default([]),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
export type PermissionSetting = Extract<keyof DeviceSettings, `${string}Permission`>;

export function getDeviceSettings(): DeviceSettings {
  return deviceSettingsSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getDeviceSettings(), ...changes }));
  // Browsers send this event to the other documents of the origin only.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function subscribeToDeviceSettings(listener: () => void): () => void {
  function handleStorage(event: StorageEvent) {
    if (event.key === STORAGE_KEY) listener();
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

export function getDeviceTime(): Date {
  return new Date(Date.now() + getDeviceSettings().clockOffsetMs);
}
