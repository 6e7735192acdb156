import type { PermissionState } from '@/adapters/permission';

import { updateDeviceSettings, type PermissionSetting } from '../deviceSettings';
import { SelectField } from './SelectField';
import { useDeviceSettings } from './useDeviceSettings';

const PERMISSIONS: { setting: PermissionSetting; label: string }[] = [
  { setting: 'notificationPermission', label: 'Notifications' },
  { setting: 'microphonePermission', label: 'Microphone' },
  { setting: 'cameraPermission', label: 'Camera' },
];

const STATE_LABELS: Record<PermissionState, string> = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  denied: 'Denied',
};

/** `onChange` restarts the app, which reads its permissions when it enters the foreground. */
export function PermissionsSection({ onChange }: { onChange: () => void }) {
  const settings = useDeviceSettings();

  return (
    <section>
      <h2>Permissions</h2>
      {PERMISSIONS.map(({ setting, label }) => (
        <SelectField
          key={setting}
          label={label}
          options={STATE_LABELS}
          value={settings[setting]}
          onChange={(state) => {
            updateDeviceSettings({ [setting]: state });
            onChange();
          }}
        />
      ))}
      <label className="row field">
        <span>Dictation hears</span>
        <input
          value={settings.transcript}
          onChange={(event) => updateDeviceSettings({ transcript: event.target.value })}
        />
      </label>
      <label className="row field">
        <span>Barcode in view</span>
        <input
          inputMode="numeric"
          value={settings.barcode}
          onChange={(event) => updateDeviceSettings({ barcode: event.target.value })}
        />
      </label>
    </section>
  );
}
