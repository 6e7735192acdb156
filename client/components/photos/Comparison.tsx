import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useWeightUnit } from '@/api/profile';
import { Card, SegmentedControl, Text } from '@/components/ui';
import { formatFullDate } from '@/utils/dates';
import { formatBodyweight, formatWeightChange } from '@/utils/weight';

import { Filmstrip } from './Filmstrip';
import { formatInterval, getPhotoLabel, type GalleryPhoto } from './gallery';
import { Photo } from './Photo';

type Side = 'before' | 'after';

interface ComparisonProps {
  /** Newest first. */
  photos: GalleryPhoto[];
  defaults: Record<Side, GalleryPhoto>;
}

const SIDE_OPTIONS = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
] as const;
// Of the window. A taller photo would crop the arms.
const PHOTO_HEIGHT_FRACTION = 0.37;

export function Comparison({ photos, defaults }: ComparisonProps) {
  const [chosenIds, setChosenIds] = useState<Partial<Record<Side, string>>>({});
  const [editedSide, setEditedSide] = useState<Side>('before');
  const getPhoto = (side: Side) =>
    photos.find(({ id }) => id === chosenIds[side]) ?? defaults[side];

  return (
    <>
      <Card padded={false} className="overflow-hidden">
        <View className="flex-row gap-0.5">
          <ComparedPhoto photo={getPhoto('before')} />
          <ComparedPhoto photo={getPhoto('after')} />
        </View>
        <Difference before={getPhoto('before')} after={getPhoto('after')} />
      </Card>
      {photos.length > SIDE_OPTIONS.length && (
        <>
          <SegmentedControl
            label="Photo to change"
            options={SIDE_OPTIONS}
            value={editedSide}
            onChange={setEditedSide}
          />
          <Filmstrip
            key={editedSide}
            photos={photos}
            selectedId={getPhoto(editedSide).id}
            onSelect={(id) => setChosenIds({ ...chosenIds, [editedSide]: id })}
          />
        </>
      )}
    </>
  );
}

function ComparedPhoto({ photo }: { photo: GalleryPhoto }) {
  const unit = useWeightUnit();
  const { height } = useWindowDimensions();

  return (
    <View className="flex-1">
      <View style={{ height: height * PHOTO_HEIGHT_FRACTION }}>
        <Photo storageKey={photo.id} label={getPhotoLabel(photo)} className="flex-1" />
      </View>
      <View className="items-center px-2 py-2.5">
        <Text variant="caption" color="muted">
          {formatFullDate(photo.date)}
        </Text>
        <Text variant="heading" color={photo.weightKg === null ? 'muted' : 'text'}>
          {photo.weightKg === null ? 'No weigh-in' : formatBodyweight(photo.weightKg, unit)}
        </Text>
      </View>
    </View>
  );
}

function Difference({ before, after }: Record<Side, GalleryPhoto>) {
  const unit = useWeightUnit();
  const parts = [formatInterval(before.date, after.date)];
  if (before.weightKg !== null && after.weightKg !== null) {
    const change = formatWeightChange(before.weightKg, after.weightKg, unit);
    parts.push(change === '0' ? 'same weight' : `${change} ${unit}`);
  }

  return (
    <View className="bg-accent-tint px-4 py-2.5">
      <Text variant="bodyStrong" color="accent" className="text-center">
        {parts.join(' · ')}
      </Text>
    </View>
  );
}
