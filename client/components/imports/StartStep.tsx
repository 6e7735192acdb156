import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Icon, Logo, OfflineBanner, SegmentedControl, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { goBack } from '@/utils/goBack';

import { PastImports } from './PastImports';
import { StepScreen } from './StepScreen';

const APP_OPTIONS = [
  { value: 'strong', label: 'Strong' },
  { value: 'hevy', label: 'Hevy' },
] as const;

const INSTRUCTIONS = {
  strong: ['Open Settings in Strong.', 'Export your workout data.'],
  hevy: ['Open Settings in Hevy.', 'Export workouts, not measurements.'],
};
const LAST_INSTRUCTION = 'Save the CSV, and choose it here.';

interface StartStepProps {
  error: string | undefined;
  onPickFile: () => void;
}

export function StartStep({ error, onPickFile }: StartStepProps) {
  const isOnline = useIsOnline();

  return (
    <StepScreen
      title="Import workouts"
      error={isOnline ? error : undefined}
      onBack={goBack}
      footer={
        <>
          {!isOnline && <OfflineBanner message="You’re offline. Connect to import a file." />}
          <Button
            label="Choose a file"
            icon="document-text-outline"
            disabled={!isOnline}
            onPress={onPickFile}
          />
        </>
      }
    >
      <View className="grow items-center justify-center gap-1 px-2 pb-1">
        <TransferPicture />
        <Text role="heading" variant="title" className="text-center">
          Bring your history
        </Text>
        <Text color="muted" className="max-w-xs text-center">
          Your past sets become your starting weights, records and charts.
        </Text>
      </View>
      <ExportInstructions />
      <PastImports />
    </StepScreen>
  );
}

function TransferPicture() {
  return (
    <View aria-hidden className="flex-row items-center gap-2 py-2">
      <View className="h-16 w-16 items-center justify-center rounded-card bg-inset">
        <Icon name="document-text" size={30} color="muted" />
      </View>
      <View className="h-1.5 w-1.5 rounded-full bg-accent opacity-30" />
      <View className="h-1.5 w-1.5 rounded-full bg-accent opacity-60" />
      <Icon name="arrow-forward" color="accent" />
      <View className="h-16 w-16 items-center justify-center rounded-card bg-accent-tint">
        <Logo size={44} />
      </View>
    </View>
  );
}

function ExportInstructions() {
  const [app, setApp] = useState<keyof typeof INSTRUCTIONS>('strong');

  return (
    <Card className="gap-3">
      <SegmentedControl label="Your old app" options={APP_OPTIONS} value={app} onChange={setApp} />
      {[...INSTRUCTIONS[app], LAST_INSTRUCTION].map((instruction, index) => (
        <View key={instruction} accessible className="flex-row items-center gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-tint">
            <Text variant="captionStrong" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{instruction}</Text>
        </View>
      ))}
    </Card>
  );
}
