import { Redirect, useLocalSearchParams } from 'expo-router';

import { LabelScreen } from '@/components/food/barcode/LabelScreen';

export default function LabelRoute() {
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  return barcode ? <LabelScreen barcode={barcode} /> : <Redirect href="/meal" />;
}
