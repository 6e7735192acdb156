import { useProfileQuery } from '@/api/profile';
import { DietScreen } from '@/components/settings/DietScreen';

export default function DietRoute() {
  const { data: profile } = useProfileQuery();
  return profile && <DietScreen profile={profile} />;
}
