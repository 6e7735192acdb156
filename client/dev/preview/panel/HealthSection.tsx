import { setHours, startOfDay, subDays } from 'date-fns';
import { useState, useSyncExternalStore } from 'react';

import type { HealthAvailability } from '@/adapters/health';
import { createId } from '@/utils/createId';

import type { HealthStoreData } from '../../SimulatedHealth';
import { sendDeviceCommand } from '../deviceCommands';
import { getDeviceTime } from '../deviceSettings';
import { fakeHealth, getHealthStoreJson, subscribeToHealthStore } from '../fakeHealth';
import { SelectField } from './SelectField';

const AVAILABILITY_LABELS: Record<HealthAvailability, string> = {
  available: 'Available',
  updateRequired: 'Needs an update',
  unavailable: 'Unavailable',
};

const ACCESS_LABELS: Record<HealthStoreData['access'], string> = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  readOnly: 'Read only',
  denied: 'Denied',
};

function runSync() {
  sendDeviceCommand({ type: 'runBackgroundTask' });
}

function addLastNight() {
  const today = startOfDay(getDeviceTime());
  const startMs = setHours(subDays(today, 1), 23).getTime();
  const endMs = setHours(today, 6).getTime();
  const { sleep, heartRates } = fakeHealth.getData();
  fakeHealth.updateData({
    sleep: [...sleep, { startMs, endMs }],
    heartRates: [...heartRates, { timeMs: endMs, bpm: 56 }],
  });
  runSync();
}

/** `onChange` restarts the app, which checks its access when it enters the foreground. */
export function HealthSection({ onChange }: { onChange: () => void }) {
  const [kg, setKg] = useState('80.5');
  useSyncExternalStore(subscribeToHealthStore, getHealthStoreJson);
  const data = fakeHealth.getData();
  const deletedIds = data.weightChanges.filter(({ isDeleted }) => isDeleted).map(({ id }) => id);
  const weights = data.weightChanges.filter(({ id }) => !deletedIds.includes(id));

  function updateStore(changes: Partial<HealthStoreData>) {
    fakeHealth.updateData(changes);
    onChange();
  }

  return (
    <section>
      <h2>Health store</h2>
      <SelectField
        label="Store"
        options={AVAILABILITY_LABELS}
        value={data.availability}
        onChange={(availability) => updateStore({ availability })}
      />
      <SelectField
        label="Access"
        options={ACCESS_LABELS}
        value={data.access}
        onChange={(access) => updateStore({ access })}
      />
      <form
        className="row"
        onSubmit={(event) => {
          event.preventDefault();
          fakeHealth.addWeight({
            id: createId(),
            timeMs: getDeviceTime().getTime(),
            kg: Number(kg),
          });
          runSync();
        }}
      >
        <input
          required
          type="number"
          step="0.1"
          aria-label="Weight sample in kg"
          value={kg}
          onChange={(event) => setKg(event.target.value)}
        />
        <button>Add weight</button>
      </form>
      {weights.map((sample) => (
        <button
          key={sample.id}
          onClick={() => {
            fakeHealth.deleteWeight(sample);
            runSync();
          }}
        >
          Delete the sample of {sample.kg} kg
        </button>
      ))}
      <button onClick={addLastNight}>Add last night’s sleep and heart rate</button>
      {data.records.map((record) => (
        <p key={record.id}>
          Loadstar wrote: {record.type === 'weight' ? `${record.kg} kg` : record.title}
        </p>
      ))}
    </section>
  );
}
