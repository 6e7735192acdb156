import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListGroup, ListRow, Screen, ScreenHeader, Sheet, Text } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { goBack } from '@/utils/goBack';
import { joinClassNames } from '@/utils/joinClassNames';

import { CREDITS, PACKAGES, type LicenceNotice } from './notices';

export function LicencesScreen() {
  const insets = useSafeAreaInsets();
  // The notice outlives `isSheetVisible`, so that the sheet keeps its text while it closes.
  const [notice, setNotice] = useState<LicenceNotice>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function renderRow(item: LicenceNotice) {
    return (
      <ListRow
        key={item.name}
        title={item.name}
        subtitle={item.licence}
        onPress={() => {
          setNotice(item);
          setIsSheetVisible(true);
        }}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader title="Licences and credits" navigation={{ type: 'back', onPress: goBack }} />
      }
    >
      <FlatList
        data={PACKAGES}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER + insets.bottom }}
        ListHeaderComponent={
          <>
            <ListGroup title="Data, type and models">{CREDITS.map(renderRow)}</ListGroup>
            <Text role="heading" variant="captionStrong" color="muted" className="px-4 pb-2 pt-5">
              Open-source software
            </Text>
          </>
        }
        renderItem={({ item, index }) => (
          <View
            className={joinClassNames(
              'bg-surface',
              index === 0 && 'rounded-t-card',
              index === PACKAGES.length - 1 && 'rounded-b-card',
            )}
          >
            {index > 0 && <View className="mx-4 h-px bg-inset" />}
            {renderRow(item)}
          </View>
        )}
      />
      <Sheet
        visible={isSheetVisible}
        title={notice?.name ?? ''}
        subtitle={notice?.licence}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text selectable className="pb-4">
          {notice?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
