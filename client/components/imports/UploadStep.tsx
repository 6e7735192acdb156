import { ActivityIndicator, View } from 'react-native';

import { Button, Card, Icon, ProgressBar, Screen, Text } from '@/components/ui';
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
    <Screen footer={!isImporting && <Button label="Cancel" variant="ghost" onPress={onCancel} />}>
      <View className="grow justify-center gap-6">
        <View className="items-center gap-1 px-4">
          <View className="mb-3 h-20 w-20 items-center justify-center rounded-full bg-accent-tint">
            <Icon name={isImporting ? 'barbell' : 'document-text'} size={36} color="accent" />
          </View>
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {isImporting
              ? 'This usually takes a few seconds.'
              : 'Nothing is saved until you say so.'}
          </Text>
        </View>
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
