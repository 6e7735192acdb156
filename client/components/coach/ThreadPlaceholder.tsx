import { View } from 'react-native';

import type { useCoachMessagesQuery } from '@/api/coach';
import { getErrorMessage } from '@/api/errors';
import {
  EmptyState,
  ErrorState,
  Icon,
  Intro,
  ListGroup,
  ListRow,
  Logo,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';

const WELCOME_STARTER_COUNT = 3;
const SKELETON_BUBBLES = ['h-11 w-1/2 self-end', 'h-20 w-4/5', 'h-11 w-2/5 self-end', 'h-16 w-3/4'];

interface ThreadPlaceholderProps {
  query: ReturnType<typeof useCoachMessagesQuery>;
  onSend: (body: string) => void;
}

/** Fills the thread while it has no message to show. */
export function ThreadPlaceholder({ query, onSend }: ThreadPlaceholderProps) {
  const isOnline = useIsOnline();

  if (query.data) return <Welcome starters={query.data.pages[0]?.starters ?? []} onSend={onSend} />;
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="You’re offline"
        message="Write now, and your coach will answer when you reconnect."
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        title="Your messages didn’t load"
        message={getErrorMessage(query.error)}
        retrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup label="Loading messages" className="gap-2 px-4 pt-3">
      {SKELETON_BUBBLES.map((className) => (
        <Skeleton key={className} className={className} radius={RADIUS.card} />
      ))}
    </SkeletonGroup>
  );
}

function Welcome({ starters, onSend }: { starters: string[]; onSend: (body: string) => void }) {
  return (
    <View className="grow justify-center gap-4 px-4">
      <Intro
        icon={<Logo size={44} />}
        title="What’s on your mind?"
        message="Ask anything about your training, or tell me what’s changed. You approve every edit."
      />
      <ListGroup>
        {starters.slice(0, WELCOME_STARTER_COUNT).map((starter) => (
          <ListRow
            key={starter}
            title={starter}
            trailing={<Icon name="arrow-up-circle" size={24} color="accent" />}
            onPress={() => onSend(starter)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
