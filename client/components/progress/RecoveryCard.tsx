import { useState } from 'react';

import type { ProgressResponse, RecoveryLevel } from '@/api/generated';
import { Badge, Card, Text, type Tone } from '@/components/ui';
import { useToday } from '@/hooks/useToday';

import { CardHeader } from './CardHeader';
import { CardLink } from './CardLink';
import { EmptyChart } from './EmptyChart';
import { RecoverySheet } from './RecoverySheet';
import { TrendChart } from './TrendChart';
import { SCORE_SCALE, selectRange } from './trends';
import { useTrendRange } from './useTrendRange';

const LEVELS: Record<RecoveryLevel, { label: string; tone: Tone; advice: string }> = {
  recovered: { label: 'fresh', tone: 'accent', advice: 'You’re ready to train as planned.' },
  recovering: {
    label: 'recovering',
    tone: 'info',
    advice: 'That’s normal after training. Carry on as planned, and get your sleep.',
  },
  fatigued: {
    label: 'tired',
    tone: 'warning',
    advice: 'If you feel it too, take a rest day or tap Adjust on Today.',
  },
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
      {recovery && <Text variant="caption">{LEVELS[recovery.level].advice}</Text>}
      {control}
      <RecoverySheet
        visible={isSheetOpen}
        recovery={recovery}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
