import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Muscle } from '@/api/generated';
import { useProfileQuery } from '@/api/profile';
import { useLayoutWidth } from '@/components/charts/useLayoutWidth';
import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

import { createBodyViews, findMuscleAt, positionViews } from './bodyFigure';

interface MuscleMapProps {
  getColor: (muscle: Muscle) => ColorToken;
  /** What a screen reader announces. */
  summary: string;
  onSelect: (muscle: Muscle) => void;
}

const MAX_HEIGHT = 270;
// Two figures with their arms out fit side by side up to this height for each point of width.
const HEIGHT_PER_WIDTH = 0.8;
const MAX_TAP_DISTANCE = 8;

export function MuscleMap({ getColor, summary, onSelect }: MuscleMapProps) {
  const { colors } = useTheme();
  const figure = useProfileQuery().data?.sex === 'female' ? 'female' : 'male';
  const { width, onLayout } = useLayoutWidth();
  const height = Math.min(MAX_HEIGHT, width * HEIGHT_PER_WIDTH);
  const bodyViews = useMemo(() => createBodyViews(figure), [figure]);
  const views = positionViews(bodyViews, width, height);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const muscle = findMuscleAt(views, x, y);
      if (muscle) onSelect(muscle);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        onLayout={onLayout}
        style={{ width: '100%', aspectRatio: 1 / HEIGHT_PER_WIDTH, maxHeight: MAX_HEIGHT }}
      >
        {width > 0 && (
          <Canvas style={{ width, height }}>
            {views.map(({ parts, translateX, translateY, scale }, viewIndex) => (
              <Group key={viewIndex} transform={[{ translateX }, { translateY }, { scale }]}>
                {parts.map(({ muscle, path }, index) => (
                  <Path
                    key={index}
                    path={path}
                    color={colors[muscle ? getColor(muscle) : 'track']}
                  />
                ))}
              </Group>
            ))}
          </Canvas>
        )}
      </View>
    </GestureDetector>
  );
}
