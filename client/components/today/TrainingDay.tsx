import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type RefreshControlProps } from 'react-native';

import type { SessionResponse } from '@/api/generated';
import { isEveryExercisePaused } from '@/components/exercises/pausedExercises';
import { StartSessionButton } from '@/components/plan/StartSessionButton';
import { Card } from '@/components/ui';
import { useToastClearance } from '@/hooks/useToastClearance';

import { SessionOverview } from './SessionOverview';

/** The inline button's height, plus the padding and gaps between it and the top of the list. */
const BUTTON_AND_SPACING_HEIGHT = 100;

interface TrainingDayProps {
  session: SessionResponse;
  above: ReactNode;
  below: ReactNode;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** Start sits inside the session card if it is visible there, and is otherwise pinned below. */
export function TrainingDay({ session, above, below, refreshControl }: TrainingDayProps) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [aboveHeight, setAboveHeight] = useState(0);
  const [overviewHeight, setOverviewHeight] = useState(0);
  const isBelowViewport = aboveHeight + overviewHeight + BUTTON_AND_SPACING_HEIGHT > viewportHeight;
  const isPinned = isBelowViewport && !isEveryExercisePaused(session.exercises);
  const startButton = <StartSessionButton session={session} label="Start session" />;

  return (
    <View
      className="flex-1"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <ScrollView refreshControl={refreshControl} contentContainerClassName="gap-3 px-4 pb-4 pt-1">
        <View onLayout={(event) => setAboveHeight(event.nativeEvent.layout.height)}>{above}</View>
        <Card className="gap-2.5">
          <View onLayout={(event) => setOverviewHeight(event.nativeEvent.layout.height)}>
            <SessionOverview session={session} />
          </View>
          {!isPinned && startButton}
        </Card>
        {below}
      </ScrollView>
      {isPinned && <PinnedFooter>{startButton}</PinnedFooter>}
    </View>
  );
}

function PinnedFooter({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <View
      className="border-t border-track px-4 pb-3 pt-2"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
