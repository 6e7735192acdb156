import { View } from 'react-native';

import type { LifeModeResponse } from '@/api/generated';
import { StatusHeading } from '@/components/today/StatusHeading';
import { Button, Card } from '@/components/ui';

import { describeLifeModeEnd, formatLifeModeTitle, isLifeModeDate, LIFE_MODES } from './lifeModes';

interface CurrentLifeModeCardProps {
  lifeMode: LifeModeResponse;
  /** Every unfinished one, including `lifeMode`. */
  lifeModes: readonly LifeModeResponse[];
  today: string;
  onEnd: () => void;
  /** Absent while the form already edits `lifeMode`. */
  onEdit?: () => void;
}

export function CurrentLifeModeCard({
  lifeMode,
  lifeModes,
  today,
  onEnd,
  onEdit,
}: CurrentLifeModeCardProps) {
  return (
    <Card className="gap-3">
      <StatusHeading
        icon={LIFE_MODES[lifeMode.mode].icon}
        tone="info"
        title={formatLifeModeTitle(lifeMode, today)}
        message={describeLifeModeEnd(lifeMode, lifeModes)}
      />
      <View className="flex-row gap-3">
        {onEdit && (
          <Button
            label="Edit"
            variant="secondary"
            size="medium"
            className="flex-1"
            onPress={onEdit}
          />
        )}
        <Button
          label={isLifeModeDate(lifeMode, today) ? 'End it today' : 'Call it off'}
          variant="secondary"
          size="medium"
          className="flex-1"
          onPress={onEnd}
        />
      </View>
    </Card>
  );
}
