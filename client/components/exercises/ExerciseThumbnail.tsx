import { Image, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { MUSCLE_MASKS } from './muscleMasks';

interface ExerciseThumbnailProps {
  muscle: keyof typeof MUSCLE_MASKS;
  size?: number;
  /** Draws the muscle in grey instead of the accent colour. */
  isMuted?: boolean;
}

/** Two tinted bitmaps rather than an SVG of some 80 paths, so that it is cheap in a list. */
export function ExerciseThumbnail({ muscle, size = 44, isMuted = false }: ExerciseThumbnailProps) {
  const { colors } = useTheme();
  const masks = MUSCLE_MASKS[muscle];
  const layerStyle = { position: 'absolute', width: size, height: size } as const;

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-control bg-inset"
      style={{ width: size, height: size }}
    >
      <Image source={masks.body} tintColor={colors.track} fadeDuration={0} style={layerStyle} />
      <Image
        source={masks.muscle}
        tintColor={isMuted ? colors.muted : colors.accent}
        fadeDuration={0}
        style={layerStyle}
      />
    </View>
  );
}
