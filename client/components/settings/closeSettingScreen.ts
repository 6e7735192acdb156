import { goBackOrOpen } from '@/utils/goBack';

export function closeSettingScreen(): void {
  goBackOrOpen('/settings');
}
