import { useEffect, useState } from 'react';

import {
  getDeviceSettings,
  subscribeToDeviceSettings,
  type DeviceSettings,
} from '../deviceSettings';

export function useDeviceSettings(): DeviceSettings {
  const [settings, setSettings] = useState(getDeviceSettings);
  useEffect(() => subscribeToDeviceSettings(() => setSettings(getDeviceSettings())), []);
  return settings;
}
