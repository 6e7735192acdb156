import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MessageRole } from '@/api/generated';
import { Card, Text } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';

import { MessageText } from './MessageText';

const TAIL_RADIUS = 6;

export function CoachBubble({ children }: { children: ReactNode }) {
  return (
    <Card
      padded={false}
      className="max-w-[88%] self-start px-3.5 py-2.5"
      style={{ borderBottomLeftRadius: TAIL_RADIUS }}
    >
      {children}
    </Card>
  );
}

interface BubbleProps {
  author: MessageRole;
  text: string;
  /** Tints the user's bubble instead of filling it. */
  isUnsent?: boolean;
}

export function Bubble({ author, text, isUnsent = false }: BubbleProps) {
  if (author === 'coach') {
    return (
      <CoachBubble>
        <MessageText text={text} />
      </CoachBubble>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={`You: ${text}`}
      className={joinClassNames(
        'max-w-[82%] self-end rounded-card px-3.5 py-2.5',
        isUnsent ? 'bg-accent-tint' : 'bg-accent',
      )}
      style={{ borderBottomRightRadius: TAIL_RADIUS }}
    >
      <Text selectable color={isUnsent ? 'text' : 'onAccent'}>
        {text}
      </Text>
    </View>
  );
}
