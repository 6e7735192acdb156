import { format } from 'date-fns';
import { useEffect, useState } from 'react';

import { sendDeviceCommand } from '../deviceCommands';
import { getDeviceTime } from '../deviceSettings';
import { removeNotification } from '../fakeNotifications';
import { useDeviceSettings } from './useDeviceSettings';

const TICK_INTERVAL_MS = 500;

export function NotificationsSection() {
  const { notifications } = useDeviceSettings();
  const [now, setNow] = useState(getDeviceTime);

  useEffect(() => {
    const interval = setInterval(() => setNow(getDeviceTime()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <section>
      <h2>Notifications</h2>
      {notifications.length === 0 && <small>None delivered or scheduled.</small>}
      {notifications.map(({ id, title, body, route, timeMs }) => {
        const isDelivered = timeMs <= now.getTime();
        return (
          <button
            key={id}
            className="notification"
            disabled={!isDelivered}
            onClick={() => {
              removeNotification(id);
              sendDeviceCommand({ type: 'tapNotification', route });
            }}
          >
            <small>
              {isDelivered ? 'Delivered' : 'Scheduled for'} {format(timeMs, 'EEE d MMM, HH:mm')}
            </small>
            {title}
            <small>{body}</small>
          </button>
        );
      })}
      <button onClick={() => sendDeviceCommand({ type: 'runBackgroundTask' })}>
        Run background sync
      </button>
    </section>
  );
}
