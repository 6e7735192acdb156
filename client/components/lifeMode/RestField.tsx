import { View } from 'react-native';

import { FieldGroup } from '@/components/profile/FieldGroup';
import { OptionCard } from '@/components/ui';

const LABEL = 'While you’re ill';

interface RestFieldProps {
  isFullRest: boolean;
  onChange: (isFullRest: boolean) => void;
}

export function RestField({ isFullRest, onChange }: RestFieldProps) {
  return (
    <FieldGroup label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} className="gap-2">
        <OptionCard
          icon="bed-outline"
          title="Full rest"
          description="No sessions. Best with a fever, aches or a chesty cough."
          selected={isFullRest}
          onPress={() => onChange(true)}
        />
        <OptionCard
          icon="leaf-outline"
          title="Lighter sessions"
          description="40% fewer sets and no runs, if you feel up to moving."
          selected={!isFullRest}
          onPress={() => onChange(false)}
        />
      </View>
    </FieldGroup>
  );
}
