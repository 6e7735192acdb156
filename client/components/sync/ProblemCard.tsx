import { View } from 'react-native';

import { Banner, Button, Card } from '@/components/ui';
import type { OutboxItem, OutboxProblem } from '@/sync/outboxItem';

import { OutboxItemRow } from './OutboxItemRow';

interface ProblemCardProps {
  item: OutboxItem;
  problem: OutboxProblem;
  onEdit: (item: OutboxItem) => void;
  onResend: (item: OutboxItem) => void;
  onDiscard: (item: OutboxItem) => void;
}

function isEditable(item: OutboxItem): boolean {
  return item.entity !== 'session' && item.entity !== 'cardio_session' && !item.data.is_deleted;
}

export function ProblemCard({ item, problem, onEdit, onResend, onDiscard }: ProblemCardProps) {
  const isConflict = problem.status === 'conflict';

  return (
    <Card className="gap-3">
      <OutboxItemRow item={item} />
      <Banner tone="warning" message={problem.message} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Discard"
          variant="secondary"
          size="medium"
          className="grow"
          onPress={() => onDiscard(item)}
        />
        {isEditable(item) && (
          <Button
            label="Edit"
            variant={isConflict ? 'secondary' : 'primary'}
            size="medium"
            className="grow"
            onPress={() => onEdit(item)}
          />
        )}
        <Button
          label={isConflict ? 'Keep mine' : 'Try again'}
          variant={isConflict ? 'primary' : 'secondary'}
          size="medium"
          className="grow"
          onPress={() => onResend(item)}
        />
      </View>
    </Card>
  );
}
