import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces a validation message. Renders nothing without one. */
export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View className="flex-row items-start gap-1">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
