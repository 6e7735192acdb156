import { useMutation } from '@tanstack/react-query';
import { addDays, format } from 'date-fns';
import { useState } from 'react';

import type { DevApi } from '../../devApi';
import { getDeviceTime, updateDeviceSettings } from '../deviceSettings';

interface ClockSectionProps {
  devApi: DevApi;
  onChange: () => void;
}

const formatDeviceTime = () => format(getDeviceTime(), "yyyy-MM-dd'T'HH:mm");

export function ClockSection({ devApi, onChange }: ClockSectionProps) {
  const [timeText, setTimeText] = useState(formatDeviceTime);
  const jobRun = useMutation({ mutationFn: devApi.runDueJobs });
  // The app's clock moves only after the server's has, so that a failure leaves them in step.
  const clockUpdate = useMutation({
    mutationFn: devApi.setClock,
    onSuccess(_response, time) {
      updateDeviceSettings({ clockOffsetMs: time ? time.getTime() - Date.now() : 0 });
      setTimeText(formatDeviceTime());
      onChange();
      jobRun.mutate();
    },
  });

  return (
    <section>
      <h2>Clock</h2>
      <form
        className="row"
        onSubmit={(event) => {
          event.preventDefault();
          clockUpdate.mutate(new Date(timeText));
        }}
      >
        <input
          type="datetime-local"
          required
          aria-label="Date and time"
          value={timeText}
          onChange={(event) => setTimeText(event.target.value)}
        />
        <button>Set</button>
      </form>
      <div className="row">
        <button onClick={() => clockUpdate.mutate(addDays(getDeviceTime(), 1))}>+1 day</button>
        <button onClick={() => clockUpdate.mutate(null)}>Real time</button>
      </div>
      <small>
        Moves the app and the server, and runs the server’s due jobs. Set it again after the server
        restarts.
      </small>
      {clockUpdate.error && <p role="alert">{clockUpdate.error.message}</p>}
      {jobRun.error && <p role="alert">Running the jobs failed: {jobRun.error.message}</p>}
    </section>
  );
}
