import { HealthScreen } from '@/components/health/HealthScreen';

export default function HealthRoute() {
  return <HealthScreen />;
}
