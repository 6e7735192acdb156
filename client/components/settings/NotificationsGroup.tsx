import type { PermissionState } from '@/adapters/permission';
import { ListGroup, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { usePermission } from '@/hooks/usePermission';

import { VoiceCuesRow } from './VoiceCuesRow';

const SUBTITLES: Record<PermissionState, string> = {
  undetermined: 'Tap to turn them on',
  granted: 'Manage in phone settings',
  denied: 'Tap to allow in phone settings',
};

const CUES_NOTE =
  'Your coach calls the next set, the last ten seconds and records over your music.';
const PERMISSION_NOTE =
  'The rest timer still runs in the app. To get its alert and Log set on your lock screen, tap Notifications and allow them.';

export function NotificationsGroup() {
  const { notifications } = useServices();
  const { state = 'undetermined', request } = usePermission('notifications');
  const showError = useErrorToast();

  function changePermission() {
    const change = state === 'undetermined' ? request() : notifications.openSettings();
    change.catch(showError);
  }

  return (
    <ListGroup title="Alerts" footnote={state === 'granted' ? CUES_NOTE : PERMISSION_NOTE}>
      <ListRow
        icon={state === 'granted' ? 'notifications-outline' : 'notifications-off-outline'}
        title="Notifications"
        subtitle={SUBTITLES[state]}
        value={state === 'granted' ? 'On' : 'Off'}
        onPress={changePermission}
      />
      <VoiceCuesRow />
    </ListGroup>
  );
}
