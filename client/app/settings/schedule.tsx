import { useProfileQuery } from '@/api/profile';
import { ScheduleScreen } from '@/components/settings/ScheduleScreen';

export default function ScheduleRoute() {
  const { data: profile } = useProfileQuery();
  return profile && <ScheduleScreen profile={profile} />;
}
