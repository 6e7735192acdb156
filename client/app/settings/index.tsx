import { useProfileQuery } from '@/api/profile';
import { SettingsScreen } from '@/components/settings/SettingsScreen';

export default function SettingsRoute() {
  const { data: profile } = useProfileQuery();
  return profile && <SettingsScreen profile={profile} />;
}
