import { View } from 'react-native';

import { Button, Card, Icon, Logo, Text, type IconName } from '@/components/ui';
import { TONES, type Tone } from '@/components/ui/tones';
import { joinClassNames } from '@/utils/joinClassNames';

import type { HealthStatus } from './healthStatus';

interface HealthStatusCardProps {
  status: HealthStatus;
  isSyncing: boolean;
  onAction: () => void;
}

const CONNECTION_ICONS: Partial<Record<Tone, IconName>> = {
  accent: 'checkmark',
  warning: 'alert',
  danger: 'alert',
};

const TILE_CLASS_NAME = 'h-16 w-16 items-center justify-center rounded-2xl bg-inset';

function ConnectionPicture({ tone }: { tone: Tone }) {
  const { background, foreground } = TONES[tone];
  const line = (
    <View
      className={joinClassNames(
        'h-0.5 w-4 rounded-full',
        tone === 'accent' ? 'bg-accent' : 'bg-track',
      )}
    />
  );

  return (
    <View aria-hidden className="flex-row items-center justify-center gap-1.5 pt-1">
      <View className={TILE_CLASS_NAME}>
        <Logo size={40} />
      </View>
      {line}
      <View
        className={joinClassNames('h-9 w-9 items-center justify-center rounded-full', background)}
      >
        <Icon name={CONNECTION_ICONS[tone] ?? 'swap-horizontal'} color={foreground} />
      </View>
      {line}
      <View className={TILE_CLASS_NAME}>
        <Icon name="heart" size={34} color="danger" />
      </View>
    </View>
  );
}

export function HealthStatusCard({ status, isSyncing, onAction }: HealthStatusCardProps) {
  const { tone, title, message, action } = status;

  return (
    <Card className="gap-4">
      <ConnectionPicture tone={tone} />
      <View role="status" className="gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          variant={action.type === 'sync' ? 'secondary' : 'primary'}
          icon={action.type === 'sync' ? 'sync' : 'open-outline'}
          loading={action.type === 'sync' && isSyncing}
          onPress={onAction}
        />
      )}
    </Card>
  );
}
