import type { StoreSettings } from '../../fakeEntitlements';
import { updateDeviceSettings } from '../deviceSettings';
import { useDeviceSettings } from './useDeviceSettings';

const STATUS_LABELS: Record<StoreSettings['entitlementStatus'], string> = {
  active: 'Active',
  ending: 'Active, not renewing',
  inactive: 'Inactive',
};

const RESULT_LABELS: Record<StoreSettings['purchaseResult'], string> = {
  purchased: 'Succeeds',
  pending: 'Is pending',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  timeout: 'Times out',
};

const FIELDS = [
  { setting: 'entitlementStatus', label: 'Subscription', options: STATUS_LABELS },
  { setting: 'purchaseResult', label: 'A purchase', options: RESULT_LABELS },
] as const;

export function StoreSection() {
  const settings = useDeviceSettings();

  return (
    <section>
      <h2>App store</h2>
      <label className="row">
        <input
          type="checkbox"
          checked={settings.isStoreReachable}
          onChange={(event) => updateDeviceSettings({ isStoreReachable: event.target.checked })}
        />
        Store reachable
      </label>
      {FIELDS.map(({ setting, label, options }) => (
        <label key={setting} className="row field">
          <span>{label}</span>
          <select
            value={settings[setting]}
            onChange={(event) => updateDeviceSettings({ [setting]: event.target.value })}
          >
            {Object.entries(options).map(([value, optionLabel]) => (
              <option key={value} value={value}>
                {optionLabel}
              </option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
