import type { MemoryItemResponse, MemoryKind } from '@/api/generated';
import { IconButton, ListGroup, ListRow, type IconName } from '@/components/ui';
import { useToday } from '@/hooks/useToday';

import { describeDates } from './memoryItems';

const GROUPS: { kind: MemoryKind; title: string; icon: IconName; footnote?: string }[] = [
  {
    kind: 'injury',
    title: 'Injuries',
    icon: 'bandage-outline',
    footnote: 'Your plan works around an injury until you say it’s better.',
  },
  { kind: 'constraint', title: 'Limits', icon: 'hand-left-outline' },
  { kind: 'preference', title: 'Likes and dislikes', icon: 'options-outline' },
  { kind: 'decision', title: 'Decisions', icon: 'git-branch-outline' },
];

interface MemoryGroupsProps {
  items: MemoryItemResponse[];
  isDeleteDisabled: boolean;
  onDelete: (item: MemoryItemResponse) => void;
}

export function MemoryGroups({ items, isDeleteDisabled, onDelete }: MemoryGroupsProps) {
  const today = useToday();

  return GROUPS.map(({ kind, title, icon, footnote }) => {
    const groupItems = items.filter((item) => item.kind === kind);
    if (groupItems.length === 0) return null;
    return (
      <ListGroup key={kind} title={title} footnote={footnote}>
        {groupItems.map((item) => (
          <ListRow
            key={item.id}
            icon={icon}
            title={item.text}
            subtitle={describeDates(item, today)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Delete ${item.text}`}
                variant="ghost"
                color="muted"
                className="-ml-2 -mr-2.5"
                disabled={isDeleteDisabled}
                onPress={() => onDelete(item)}
              />
            }
          />
        ))}
      </ListGroup>
    );
  });
}
