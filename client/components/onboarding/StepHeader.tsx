import { useState } from 'react';
import { View } from 'react-native';

import { SignOutDialog } from '@/components/account/SignOutDialog';
import { Button, IconButton, Logo, ProgressBar, Text } from '@/components/ui';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

/** The first step has nothing to go back to, and offers sign-out instead. */
export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps) {
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const isFirstStep = stepIndex === 0;
  const position = `${stepIndex + 1} of ${stepCount}`;

  return (
    <View className="min-h-14 flex-row items-center gap-3 pt-1">
      {isFirstStep ? (
        <Logo size={44} />
      ) : (
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      )}
      <ProgressBar
        label={`Step ${position}`}
        progress={(stepIndex + 1) / stepCount}
        className="flex-1"
      />
      {isFirstStep ? (
        <Button
          label="Sign out"
          variant="secondary"
          size="small"
          onPress={() => setIsSignOutVisible(true)}
        />
      ) : (
        <Text aria-hidden variant="captionStrong" color="muted" tabular>
          {position}
        </Text>
      )}
      <SignOutDialog
        visible={isSignOutVisible}
        message="Your answers so far stay on this phone for when you sign in again."
        onCancel={() => setIsSignOutVisible(false)}
      />
    </View>
  );
}
