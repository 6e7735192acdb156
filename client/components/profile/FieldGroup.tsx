import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError, Text } from '@/components/ui';

interface FieldGroupProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** Gives controls that have none of their own the label and error message of a `TextField`. */
export function FieldGroup({ label, error, children }: FieldGroupProps) {
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}
