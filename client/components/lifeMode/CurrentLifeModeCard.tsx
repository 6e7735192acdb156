import type { LifeModeResponse } from '@/api/generated';
import { StatusHeading } from '@/components/today/StatusHeading';
import { Button, Card } from '@/components/ui';

import { formatLifeModeTitle, formatReturnDate, isLifeModeDate, LIFE_MODES } from './lifeModes';

interface CurrentLifeModeCardProps {
  lifeMode: LifeModeResponse;
  today: string;
  onEnd: () => void;
}

export function CurrentLifeModeCard({ lifeMode, today, onEnd }: CurrentLifeModeCardProps) {
  return (
    <Card className="gap-3">
      <StatusHeading
        icon={LIFE_MODES[lifeMode.mode].icon}
        tone="info"
        title={formatLifeModeTitle(lifeMode, today)}
        message={formatReturnDate(lifeMode)}
      />
      <Button
        label={isLifeModeDate(lifeMode, today) ? 'End it today' : 'Call it off'}
        variant="secondary"
        size="medium"
        onPress={onEnd}
      />
    </Card>
  );
}
