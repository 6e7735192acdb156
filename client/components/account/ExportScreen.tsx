import { View } from 'react-native';

import {
  Banner,
  Button,
  Intro,
  ListGroup,
  ListRow,
  OfflineBanner,
  ProgressBar,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { goBack } from '@/utils/goBack';

import { describeUnsynced } from './accountMessages';
import { useExport } from './useExport';
import { useUnsyncedCounts } from './useUnsyncedCounts';

export function ExportScreen() {
  const isOnline = useIsOnline();
  const unsyncedText = describeUnsynced(useUnsyncedCounts());
  const { progress, isDownloading, isReady, errorMessage, exportData, cancelDownload } =
    useExport();
  const needsConnection = !isOnline && !isReady;

  const downloadFooter = (
    <>
      <View className="gap-2 pb-1">
        <Text role="status" variant="captionStrong" tabular>
          {progress > 0 ? `Downloading… ${Math.round(progress * 100)}%` : 'Gathering your data…'}
        </Text>
        <ProgressBar label="Export" progress={progress} />
      </View>
      <Button label="Cancel" variant="secondary" onPress={cancelDownload} />
    </>
  );

  const idleFooter = (
    <>
      {needsConnection ? (
        <OfflineBanner message="You’re offline. Connect to export your data." />
      ) : errorMessage ? (
        <Banner tone="danger" title="The export didn’t finish" message={errorMessage} />
      ) : (
        isReady && <Banner tone="accent" icon="checkmark-circle" message="Your export is ready." />
      )}
      <Button
        label={isReady ? 'Share again' : 'Export'}
        icon="share-outline"
        disabled={needsConnection}
        onPress={exportData}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader title="Export your data" navigation={{ type: 'back', onPress: goBack }} />
      }
      footer={isDownloading ? downloadFooter : idleFooter}
    >
      <View className="grow justify-center">
        <Intro
          icon="archive-outline"
          title="It’s all yours"
          message="Get everything you’ve stored as one ZIP file, to keep or to open in a spreadsheet."
        />
      </View>
      {unsyncedText && (
        <Banner tone="warning" message={`${unsyncedText} The export holds only what has synced.`} />
      )}
      <ListGroup footnote="The file holds your health data and photos, so take care where you send it.">
        <ListRow
          icon="barbell-outline"
          title="Workouts"
          subtitle="Every set, ready to import again"
        />
        <ListRow
          icon="restaurant-outline"
          title="Meals"
          subtitle="Every food, with calories and macros"
        />
        <ListRow icon="images-outline" title="Photos" subtitle="Progress and meal photos" />
        <ListRow
          icon="documents-outline"
          title="Everything else"
          subtitle="Weigh-ins, plans, chat and settings"
        />
      </ListGroup>
    </Screen>
  );
}
