import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { Muscle, MuscleVolume, ProgressResponse, VolumeWeek } from '@/api/generated';
import { Badge, Card, IconButton, Text } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';
import { useToday } from '@/hooks/useToday';

import { CardHeader } from './CardHeader';
import { MuscleMap } from './MuscleMap';
import { MuscleSheet } from './MuscleSheet';
import { formatWeek } from './trends';
import {
  countOnTarget,
  describeMuscle,
  formatTarget,
  getVolumeStatus,
  type VolumeTarget,
} from './volumeStatus';

export function VolumeCard({ progress }: { progress: ProgressResponse }) {
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const [sheetMuscle, setSheetMuscle] = useState<Muscle>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Until this week has a set, last week's map says more than an empty one.
  const weekIndex = selectedIndex ?? Math.max(0, progress.volume_weeks.findIndex(hasSets));
  const week = progress.volume_weeks[weekIndex];
  if (!week) return null;

  const getVolume = (muscle?: Muscle) => week.muscles.find((item) => item.muscle === muscle);
  const sheetVolume = getVolume(sheetMuscle);
  const summary = hasSets(week)
    ? `${countOnTarget(week.muscles, progress)} of ${week.muscles.length} muscles on target`
    : 'Muscles light up as you log sets';

  function openSheet(muscle: Muscle) {
    setSheetMuscle(muscle);
    setIsSheetOpen(true);
  }

  return (
    <Card className="gap-2 pb-2">
      <CardHeader title={`Sets ${formatWeek(week.week_start, today)}`}>
        <View className="-mr-3 flex-row">
          <IconButton
            icon="chevron-back"
            label="Earlier week"
            variant="ghost"
            disabled={weekIndex === progress.volume_weeks.length - 1}
            onPress={() => setSelectedIndex(weekIndex + 1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Later week"
            variant="ghost"
            disabled={weekIndex === 0}
            onPress={() => setSelectedIndex(weekIndex - 1)}
          />
        </View>
      </CardHeader>
      <Text variant="caption" color="muted" className="-mt-2">
        {summary} · aim for {formatTarget(progress)}
      </Text>
      <MuscleMap
        summary={`Muscle map. ${summary}.`}
        getColor={(muscle) => getVolumeStatus(getVolume(muscle)?.set_count ?? 0, progress).color}
        onSelect={openSheet}
      />
      <MuscleButtons muscles={week.muscles} target={progress} onSelect={openSheet} />
      {sheetVolume && (
        <MuscleSheet
          visible={isSheetOpen}
          volume={sheetVolume}
          weekStart={week.week_start}
          target={progress}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

function hasSets(week: VolumeWeek): boolean {
  return week.muscles.some(({ set_count }) => set_count > 0);
}

interface MuscleButtonsProps {
  muscles: MuscleVolume[];
  target: VolumeTarget;
  onSelect: (muscle: Muscle) => void;
}

/** The map's numbers, which also give a screen reader access to each muscle. */
function MuscleButtons({ muscles, target, onSelect }: MuscleButtonsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {muscles.map((volume) => (
        <Pressable
          key={volume.muscle}
          role="button"
          aria-label={describeMuscle(volume, target)}
          onPress={() => onSelect(volume.muscle)}
          className="min-h-11 justify-center active:opacity-60"
        >
          <Badge
            accessible={false}
            label={`${MUSCLE_LABELS[volume.muscle]} ${volume.set_count}`}
            tone={getVolumeStatus(volume.set_count, target).tone}
          />
        </Pressable>
      ))}
    </ScrollView>
  );
}
