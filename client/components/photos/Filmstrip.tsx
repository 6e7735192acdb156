import { useState } from 'react';
import { FlatList, Pressable } from 'react-native';

import { Text } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { joinClassNames } from '@/utils/joinClassNames';

import { getPhotoLabel, type GalleryPhoto } from './gallery';
import { Photo } from './Photo';

interface FilmstripProps {
  /** Newest first. */
  photos: GalleryPhoto[];
  selectedId: string;
  onSelect: (id: string) => void;
}

const FRAME_WIDTH = 68;
const VISIBLE_FRAME_COUNT = 4;

/** The photos from oldest to newest. It opens at the selected one. */
export function Filmstrip({ photos, selectedId, onSelect }: FilmstripProps) {
  const frames = [...photos].reverse();
  const selectedIndex = frames.findIndex(({ id }) => id === selectedId);
  const [initialIndex] = useState(Math.max(0, selectedIndex - VISIBLE_FRAME_COUNT + 1));

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Your photos"
      data={frames}
      keyExtractor={({ id }) => id}
      initialScrollIndex={initialIndex}
      getItemLayout={(_, index) => ({ index, length: FRAME_WIDTH, offset: index * FRAME_WIDTH })}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      renderItem={({ item }) => (
        <Frame photo={item} isSelected={item.id === selectedId} onPress={() => onSelect(item.id)} />
      )}
    />
  );
}

interface FrameProps {
  photo: GalleryPhoto;
  isSelected: boolean;
  onPress: () => void;
}

function Frame({ photo, isSelected, onPress }: FrameProps) {
  return (
    <Pressable
      role="radio"
      aria-label={getPhotoLabel(photo)}
      aria-checked={isSelected}
      style={{ width: FRAME_WIDTH }}
      className={joinClassNames(
        'gap-1 rounded-card border-[1.5px] p-1 active:opacity-70',
        isSelected ? 'border-accent bg-accent-tint' : 'border-transparent',
      )}
      onPress={onPress}
    >
      <Photo
        storageKey={photo.id}
        label={getPhotoLabel(photo)}
        className="h-[72px] rounded-control"
      />
      <Text variant="labelStrong" color={isSelected ? 'accent' : 'muted'} className="text-center">
        {formatDate(photo.date, 'd MMM')}
      </Text>
    </Pressable>
  );
}
