import { ActivityIndicator, View } from 'react-native';

import { Button, Card, Intro, ProgressBar, Screen, Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import { useBackHandler } from '@/hooks/useBackHandler';

interface UploadStepProps {
  fileName: string;
  /** False while the file is only being read for its preview. */
  isImporting: boolean;
  /** The fraction of the file that has been sent. */
  progress: number;
  onCancel: () => void;
}

/** The server's work follows the upload and takes the rest of the bar. */
const UPLOAD_SHARE = 0.85;

export function UploadStep({ fileName, isImporting, progress, onCancel }: UploadStepProps) {
  const { colors } = useTheme();
  const title = isImporting ? 'Importing your workouts' : 'Reading your file';
  const serverStatus = isImporting ? 'Saving sets and updating weights' : 'Finding your workouts';

  // The server finishes an import that it has received, so only reading can be cancelled.
  useBackHandler(true, () => !isImporting && onCancel());

  return (
    <Screen
      footer={!isImporting && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <View className="grow justify-center gap-6">
        <Intro
          size="large"
          icon={isImporting ? 'barbell' : 'document-text'}
          title={title}
          message={
            isImporting ? 'This usually takes a few seconds.' : 'Nothing is saved until you say so.'
          }
        />
        <Card className="gap-3">
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="bodyStrong" numberOfLines={1}>
                {fileName}
              </Text>
              <Text tabular variant="caption" color="muted">
                {progress < 1 ? `Uploading · ${Math.round(progress * 100)}%` : serverStatus}
              </Text>
            </View>
            <ActivityIndicator aria-hidden color={colors.accent} />
          </View>
          <ProgressBar label={title} progress={progress * UPLOAD_SHARE} />
        </Card>
      </View>
    </Screen>
  );
}
