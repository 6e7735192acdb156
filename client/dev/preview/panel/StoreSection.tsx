import type { StoreSettings } from '../../fakeEntitlements';
import { updateDeviceSettings } from '../deviceSettings';
import { SelectField } from './SelectField';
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
      <SelectField
        label="Subscription"
        options={STATUS_LABELS}
        value={settings.entitlementStatus}
        onChange={(entitlementStatus) => updateDeviceSettings({ entitlementStatus })}
      />
      <SelectField
        label="A purchase"
        options={RESULT_LABELS}
        value={settings.purchaseResult}
        onChange={(purchaseResult) => updateDeviceSettings({ purchaseResult })}
      />
    </section>
  );
}
