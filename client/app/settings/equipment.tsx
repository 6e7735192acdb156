import { useProfileQuery } from '@/api/profile';
import { EquipmentScreen } from '@/components/settings/EquipmentScreen';

export default function EquipmentRoute() {
  const { data: profile } = useProfileQuery();
  return profile && <EquipmentScreen profile={profile} />;
}
