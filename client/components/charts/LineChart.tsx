import { useMemo } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { useServices } from '@/context/ServicesContext';
import { joinClassNames } from '@/utils/joinClassNames';

import {
  calculateChartLayout,
  findNearestIndex,
  listDateLabels,
  PLOT_INSET,
  type ChartPoint,
} from './chartLayout';
import { LinePlot } from './LinePlot';
import { useLayoutWidth } from './useLayoutWidth';

interface LineChartProps {
  /** Oldest first, and not empty. */
  points: ChartPoint[];
  /** The smallest range of values that the y axis covers. */
  minSpan: number;
  color: ColorToken;
  /** What a screen reader announces for the whole chart. */
  summary: string;
  /** What a screen reader announces for the selected point, or else for the last. */
  valueText: string;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

const PLOT_HEIGHT = 124;
const TICK_LABEL_HEIGHT = 20;
const MAX_LABEL_FONT_SCALE = 1.2;
// A drag scrubs if it first moves this far sideways, and scrolls if it first moves this far up or down.
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function LineChart(props: LineChartProps) {
  const { points, minSpan, color, summary, valueText, selectedIndex, onSelect } = props;
  const { haptics } = useServices();
  const { width, onLayout } = useLayoutWidth();
  const layout = useMemo(
    () => calculateChartLayout(points, { width, height: PLOT_HEIGHT }, minSpan),
    [points, width, minSpan],
  );
  const lastIndex = points.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;

  function selectAt({ x }: { x: number }) {
    const index = findNearestIndex(layout.positions, x);
    if (index === selectedIndex) return;
    haptics.play('selection');
    onSelect(index);
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(Math.min(lastIndex, Math.max(0, currentIndex + step)));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(selectAt)
    .onUpdate(selectAt)
    .onEnd(() => onSelect(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      if (findNearestIndex(layout.positions, event.x) === selectedIndex) onSelect(null);
      else selectAt(event);
    });

  return (
    <View
      accessible
      role="slider"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={currentIndex}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepSelection}
      className="flex-row"
    >
      <View className="flex-1">
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
          <View collapsable={false} onLayout={onLayout} style={{ height: PLOT_HEIGHT }}>
            {width > 0 && (
              <LinePlot
                layout={layout}
                width={width}
                height={PLOT_HEIGHT}
                color={color}
                selectedIndex={selectedIndex}
              />
            )}
          </View>
        </GestureDetector>
        <DateLabels labels={listDateLabels(points)} />
      </View>
      <View className="w-8">
        {layout.ticks.map(({ value, y }) => (
          <View
            key={value}
            className="absolute right-0 justify-center"
            style={{ top: y - TICK_LABEL_HEIGHT / 2, height: TICK_LABEL_HEIGHT }}
          >
            <AxisLabel label={String(value)} />
          </View>
        ))}
      </View>
    </View>
  );
}

function DateLabels({ labels }: { labels: string[] }) {
  return (
    <View
      className={joinClassNames(
        'flex-row',
        labels.length > 1 ? 'justify-between' : 'justify-center',
      )}
      style={{ paddingHorizontal: PLOT_INSET / 2 }}
    >
      {labels.map((label) => (
        <AxisLabel key={label} label={label} />
      ))}
    </View>
  );
}

function AxisLabel({ label }: { label: string }) {
  return (
    <Text tabular variant="label" color="muted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
      {label}
    </Text>
  );
}
