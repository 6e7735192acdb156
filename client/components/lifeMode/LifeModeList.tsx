import { View } from 'react-native';

import type { LifeModeResponse } from '@/api/generated';
import { Button, Text } from '@/components/ui';

import { CurrentLifeModeCard } from './CurrentLifeModeCard';
import { formatLifeModeTitle } from './lifeModes';

interface LifeModeListProps {
  lifeModes: readonly LifeModeResponse[];
  /** The one that the form below edits. Undefined while the form adds another. */
  edited: LifeModeResponse | undefined;
  today: string;
  onEdit: (lifeMode: LifeModeResponse | undefined) => void;
  onEnd: (lifeMode: LifeModeResponse) => void;
}

export function LifeModeList({ lifeModes, edited, today, onEdit, onEnd }: LifeModeListProps) {
  if (lifeModes.length === 0) return null;

  return (
    <View className="gap-3">
      {lifeModes.map((lifeMode) => (
        <CurrentLifeModeCard
          key={lifeMode.start_date}
          lifeMode={lifeMode}
          lifeModes={lifeModes}
          today={today}
          onEnd={() => onEnd(lifeMode)}
          onEdit={lifeMode === edited ? undefined : () => onEdit(lifeMode)}
        />
      ))}
      <View className="-mb-4 min-h-11 flex-row flex-wrap content-center items-center justify-between">
        <Text role="heading" variant="heading">
          {edited ? `Editing: ${formatLifeModeTitle(edited, today)}` : 'Plan another'}
        </Text>
        {edited && (
          <Button
            label="Plan another"
            icon="add"
            variant="ghost"
            size="small"
            className="-mx-4"
            onPress={() => onEdit(undefined)}
          />
        )}
      </View>
    </View>
  );
}
