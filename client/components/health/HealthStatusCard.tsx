import { View } from 'react-native';

import { Button, Card, Icon, Logo, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { joinClassNames } from '@/utils/joinClassNames';

import type { HealthStatus } from './healthStatus';

interface HealthStatusCardProps {
  status: HealthStatus;
  isSyncing: boolean;
  onAction: () => void;
}

const ACTION_ICONS = {
  enable: 'heart-outline',
  sync: 'sync',
  openSettings: 'open-outline',
} as const;

const TILE_CLASS_NAME = 'h-16 w-16 items-center justify-center rounded-2xl bg-inset';

function ConnectionPicture({ tone, icon }: Pick<HealthStatus, 'tone' | 'icon'>) {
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
        <Icon name={icon} color={foreground} />
      </View>
      {line}
      <View className={TILE_CLASS_NAME}>
        <Icon name="heart" size={34} color="danger" />
      </View>
    </View>
  );
}

export function HealthStatusCard({ status, isSyncing, onAction }: HealthStatusCardProps) {
  const { tone, icon, title, message, action } = status;

  return (
    <Card className="gap-4">
      <ConnectionPicture tone={tone} icon={icon} />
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
          icon={ACTION_ICONS[action.type]}
          loading={action.type === 'sync' && isSyncing}
          onPress={onAction}
        />
      )}
    </Card>
  );
}
