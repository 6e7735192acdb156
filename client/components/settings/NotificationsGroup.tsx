import type { PermissionState } from '@/adapters/permission';
import { getErrorMessage } from '@/api/errors';
import { ListGroup, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { usePermission } from '@/hooks/usePermission';

const SUBTITLES: Record<PermissionState, string> = {
  undetermined: 'Tap to turn them on',
  granted: 'Choose which in your phone’s settings',
  denied: 'Tap to allow them in your phone’s settings',
};

export function NotificationsGroup() {
  const { notifications } = useServices();
  const { state = 'undetermined', request } = usePermission('notifications');
  const showToast = useToast();

  function changePermission() {
    const change = state === 'undetermined' ? request() : notifications.openSettings();
    change.catch((error) => showToast({ type: 'error', message: getErrorMessage(error) }));
  }

  return (
    <ListGroup title="Alerts">
      <ListRow
        icon={state === 'granted' ? 'notifications-outline' : 'notifications-off-outline'}
        title="Notifications"
        subtitle={SUBTITLES[state]}
        value={state === 'granted' ? 'On' : 'Off'}
        onPress={changePermission}
      />
    </ListGroup>
  );
}
