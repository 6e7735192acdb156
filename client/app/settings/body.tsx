import { useProfileQuery } from '@/api/profile';
import { BodyScreen } from '@/components/settings/BodyScreen';

export default function BodyRoute() {
  const { data: profile } = useProfileQuery();
  return profile && <BodyScreen profile={profile} />;
}
