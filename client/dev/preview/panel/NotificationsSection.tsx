import { format } from 'date-fns';

import { sendDeviceCommand } from '../deviceCommands';
import { removeNotification } from '../fakeNotifications';
import { useDeviceSettings } from './useDeviceSettings';
import { useDeviceTime } from './useDeviceTime';

export function NotificationsSection() {
  const { notifications } = useDeviceSettings();
  const now = useDeviceTime();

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
