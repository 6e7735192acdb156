import { useState } from 'react';

import type { ProgressResponse, RecoveryLevel } from '@/api/generated';
import { Badge, Card, type Tone } from '@/components/ui';
import { useToday } from '@/hooks/useToday';

import { CardHeader } from './CardHeader';
import { CardLink } from './CardLink';
import { EmptyChart } from './EmptyChart';
import { RecoverySheet } from './RecoverySheet';
import { TrendChart } from './TrendChart';
import { SCORE_SCALE, selectRange } from './trends';
import { useTrendRange } from './useTrendRange';

const LEVELS: Record<RecoveryLevel, { label: string; tone: Tone }> = {
  recovered: { label: 'fresh', tone: 'accent' },
  recovering: { label: 'recovering', tone: 'info' },
  fatigued: { label: 'tired', tone: 'warning' },
};

export function RecoveryCard({ progress }: { progress: ProgressResponse }) {
  const { range, trends, control } = useTrendRange(progress, 'Recovery range');
  const points = selectRange(trends.recovery, range, useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { recovery } = progress;
  const badge = recovery && (
    <Badge
      label={`Today ${recovery.score} · ${LEVELS[recovery.level].label}`}
      tone={LEVELS[recovery.level].tone}
    />
  );

  return (
    <Card className="gap-3">
      <CardHeader title="Recovery">
        <CardLink label="How it works" onPress={() => setIsSheetOpen(true)} />
      </CardHeader>
      {points.length > 0 ? (
        <TrendChart
          label="7-day average"
          points={points}
          scale={SCORE_SCALE}
          color="info"
          badge={badge}
        />
      ) : (
        <EmptyChart
          icon="battery-charging-outline"
          message="Finish a session to get a score, from how much you did and how hard it was."
        />
      )}
      {control}
      <RecoverySheet
        visible={isSheetOpen}
        recovery={recovery}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
