import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

const MASK_SPREAD = 600;

interface ViewfinderFrameProps {
  hint: string;
  /** Sets the frame's size. */
  className: string;
  children?: ReactNode;
}

/** Four corners that show where to aim, above a hint. */
export function ViewfinderFrame({ hint, className, children }: ViewfinderFrameProps) {
  const { colors } = useTheme();
  // Dims the picture around the frame, which keeps the corners visible against a white plate.
  const maskStyle = { boxShadow: `0 0 0 ${MASK_SPREAD}px ${colors.overlay}80` };

  return (
    <View className="grow items-center justify-center gap-5 px-4 pb-5 pt-14">
      <View className={`rounded-card ${className}`} style={maskStyle}>
        {CORNER_CLASS_NAMES.map((corner) => (
          <View key={corner} className={`absolute h-9 w-9 border-overlay-text ${corner}`} />
        ))}
        {children}
      </View>
      <View className="rounded-full bg-overlay px-4 py-2">
        <Text variant="captionStrong" color="overlayText" className="text-center">
          {hint}
        </Text>
      </View>
    </View>
  );
}
