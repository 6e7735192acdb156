import { router, type Href } from 'expo-router';

import { useQueuedMessages } from '@/coach/hooks';
import { Badge, ListGroup, ListRow, type IconName } from '@/components/ui';
import { useQueuedPhotos } from '@/media/hooks';
import { formatCount } from '@/utils/formatCount';

interface RequestQueueSummary {
  noun: string;
  icon: IconName;
  /** The screen on which a refused request is edited or discarded. */
  href: Href;
  requests: readonly { refusal: string | null }[];
}

/** The queues outside the outbox that hold something. */
export function useRequestQueues(): RequestQueueSummary[] {
  const queues: RequestQueueSummary[] = [
    {
      noun: 'meal photo',
      icon: 'camera-outline',
      href: '/food',
      requests: useQueuedPhotos('meal'),
    },
    {
      noun: 'progress photo',
      icon: 'images-outline',
      href: '/photos',
      requests: useQueuedPhotos('progress'),
    },
    {
      noun: 'coach message',
      icon: 'chatbubble-outline',
      href: '/coach',
      requests: useQueuedMessages(),
    },
  ];
  return queues.filter(({ requests }) => requests.length > 0);
}

export function RequestQueues({ queues }: { queues: RequestQueueSummary[] }) {
  return (
    <ListGroup>
      {queues.map(({ noun, icon, href, requests }) => {
        const refusal = requests.find((request) => request.refusal)?.refusal;
        return (
          <ListRow
            key={noun}
            icon={icon}
            title={formatCount(requests.length, noun)}
            subtitle={refusal ?? 'Waiting to be sent'}
            trailing={refusal ? <Badge tone="warning" label="Not sent" /> : undefined}
            onPress={() => router.dismissTo(href)}
          />
        );
      })}
    </ListGroup>
  );
}
