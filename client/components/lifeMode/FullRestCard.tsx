import { router } from 'expo-router';
import { View } from 'react-native';

import type { LifeModeResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { Button, Card, Icon, Text } from '@/components/ui';

import { describeLifeModeEnd } from './lifeModes';

export function FullRestCard({ lifeMode }: { lifeMode: LifeModeResponse }) {
  const lifeModes = usePlanQuery().data?.life_modes ?? [];

  return (
    <Card className="gap-4">
      <View className="items-center gap-1 pt-3">
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-info-tint">
          <Icon name="bed-outline" size={38} color="info" />
        </View>
        <Text role="heading" variant="title">
          Rest and get well
        </Text>
        <Text variant="bodyStrong" className="text-center">
          {describeLifeModeEnd(lifeMode, lifeModes)}
        </Text>
        <Text color="muted" className="text-center">
          There’s nothing to do until then, and your first session back will be a little lighter.
        </Text>
      </View>
      <Button
        label="Change the return date"
        variant="secondary"
        size="medium"
        onPress={() => router.push('/life-mode')}
      />
    </Card>
  );
}
