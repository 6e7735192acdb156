import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { Muscle, MuscleVolume, ProgressResponse } from '@/api/generated';
import { Badge, Card, Icon, IconButton, Text } from '@/components/ui';
import { MUSCLE_LABELS } from '@/constants/labels';
import { useToday } from '@/hooks/useToday';

import { CardHeader } from './CardHeader';
import { MuscleMap } from './MuscleMap';
import { MuscleSheet } from './MuscleSheet';
import { formatWeek } from './trends';
import {
  describeMuscle,
  describeWeek,
  getVolumeStatus,
  hasSets,
  sortByStatus,
  VOLUME_STATUSES,
  type VolumeTarget,
} from './volumeStatus';

const LEGEND_STATUSES = [VOLUME_STATUSES.under, VOLUME_STATUSES.onTarget, VOLUME_STATUSES.over];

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
  const { summary, advice } = describeWeek(week, progress);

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
      <Text variant="caption" color="muted" className="-mt-2 mb-1">
        {summary}
      </Text>
      <MuscleMap
        summary={`Muscle map. ${summary}.`}
        getColor={(muscle) => getVolumeStatus(getVolume(muscle)?.set_count ?? 0, progress).color}
        onSelect={openSheet}
      />
      {hasSets(week) && <Legend />}
      <MuscleButtons muscles={week.muscles} target={progress} onSelect={openSheet} />
      {advice && (
        <Text variant="caption" color="muted" className="pb-2">
          {advice}
        </Text>
      )}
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

function Legend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3">
      {LEGEND_STATUSES.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Icon name="ellipse" size={9} color={color} />
          <Text variant="label" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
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
      {sortByStatus(muscles, target).map((volume) => (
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
