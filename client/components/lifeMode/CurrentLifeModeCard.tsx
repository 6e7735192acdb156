import { View } from 'react-native';

import type { LifeModeResponse } from '@/api/generated';
import { StatusHeading } from '@/components/today/StatusHeading';
import { Button, Card } from '@/components/ui';

import { formatLifeModeTitle, formatReturnDate, isLifeModeDate, LIFE_MODES } from './lifeModes';

interface CurrentLifeModeCardProps {
  lifeMode: LifeModeResponse;
  today: string;
  onEnd: () => void;
  /** Absent while the form already edits `lifeMode`. */
  onEdit?: () => void;
}

export function CurrentLifeModeCard({ lifeMode, today, onEnd, onEdit }: CurrentLifeModeCardProps) {
  return (
    <Card className="gap-3">
      <StatusHeading
        icon={LIFE_MODES[lifeMode.mode].icon}
        tone="info"
        title={formatLifeModeTitle(lifeMode, today)}
        message={formatReturnDate(lifeMode)}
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
