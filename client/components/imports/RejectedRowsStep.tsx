import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ImportPreviewResponse, RejectedRowResponse } from '@/api/generated';
import { Card, Icon, Text } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { formatCount } from '@/utils/formatCount';

import { StepScreen } from './StepScreen';

interface RejectedRowsStepProps {
  preview: ImportPreviewResponse;
  onBack: () => void;
}

export function RejectedRowsStep({ preview, onBack }: RejectedRowsStepProps) {
  const insets = useSafeAreaInsets();
  const unlistedCount = preview.rejected_count - preview.rejected_rows.length;

  return (
    <StepScreen
      title={formatCount(preview.rejected_count, 'rejected row')}
      scroll={false}
      onBack={onBack}
    >
      <FlatList
        data={preview.rejected_rows}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item }) => <RejectedRowCard row={item} />}
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: GUTTER,
          paddingBottom: GUTTER + insets.bottom,
        }}
        ListHeaderComponent={
          <Text color="muted" className="pb-1">
            The rest imports without these. To add them later, fix the lines and import the file
            again. Nothing is added twice.
          </Text>
        }
        ListFooterComponent={
          unlistedCount > 0 ? (
            <Text variant="caption" color="muted" className="text-center">
              And {formatCount(unlistedCount, 'more row')}.
            </Text>
          ) : null
        }
      />
    </StepScreen>
  );
}

function RejectedRowCard({ row }: { row: RejectedRowResponse }) {
  return (
    <Card accessible padded={false} className="flex-row items-center gap-3 px-4 py-3">
      <Icon name="alert-circle" color="warning" />
      <View className="flex-1">
        <Text variant="bodyStrong">Line {row.line}</Text>
        <Text variant="caption" color="muted">
          {row.reason}
        </Text>
      </View>
    </Card>
  );
}
