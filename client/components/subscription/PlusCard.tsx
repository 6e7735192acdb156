import { useWindowDimensions, View } from 'react-native';

import type { EntitlementStatus } from '@/adapters/entitlements';
import { LogoPlate } from '@/components/auth/LogoPlate';
import { Card, ListRow, Logo, Text } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';

const HEADINGS: Record<EntitlementStatus, { title: string; message: string }> = {
  active: { title: 'You have Plus', message: 'Thanks for backing Loadstar.' },
  ending: { title: 'Plus is ending', message: 'It all works until its last day.' },
  inactive: { title: 'Food, made faster', message: 'Training and your coach stay free.' },
};

// A shorter screen needs its height for the plans.
const MIN_HERO_SCREEN_HEIGHT = 800;

/** What the subscription includes, with its last known `status`. */
export function PlusCard({ status }: { status: EntitlementStatus | undefined }) {
  const { title, message } = HEADINGS[status ?? 'inactive'];
  const hasHero = useWindowDimensions().height >= MIN_HERO_SCREEN_HEIGHT;

  return (
    <Card padded={false} className={joinClassNames('pb-1.5', hasHero && 'grow')}>
      {hasHero ? (
        <View className="mb-1.5 grow items-center justify-center gap-1 rounded-t-card bg-accent-tint p-4">
          <LogoPlate size={168} />
          <Text role="heading" variant="display" className="mt-2 text-center">
            {title}
          </Text>
          <Text className="text-center">{message}</Text>
        </View>
      ) : (
        <View className="mb-1.5 flex-row items-center gap-3 rounded-t-card bg-accent-tint p-4">
          <Logo size={48} />
          <View className="flex-1">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="caption">{message}</Text>
          </View>
        </View>
      )}
      <ListRow
        icon="camera-outline"
        title="Photo estimates"
        subtitle="Snap your plate, check it, log it"
      />
      <ListRow
        icon="restaurant-outline"
        title="Meal plans"
        subtitle="Meals that fit your targets and diet"
      />
    </Card>
  );
}
