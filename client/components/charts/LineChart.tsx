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
  PLOT_INSET,
  type AxisBounds,
  type ChartLayout,
  type ChartPoint,
} from './chartLayout';
import { LinePlot } from './LinePlot';
import { useLayoutWidth } from './useLayoutWidth';

interface LineChartProps extends AxisBounds {
  /** Oldest first, and not empty. */
  points: ChartPoint[];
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
const DATE_LABEL_WIDTH = 80;
const MAX_LABEL_FONT_SCALE = 1.2;
// A drag scrubs if it first moves this far sideways, and scrolls if it first moves this far up or down.
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function LineChart(props: LineChartProps) {
  const { points, minSpan, maxValue, color, summary, valueText, selectedIndex, onSelect } = props;
  const { haptics } = useServices();
  const { width, onLayout } = useLayoutWidth();
  const layout = useMemo(
    () => calculateChartLayout(points, { width, height: PLOT_HEIGHT }, { minSpan, maxValue }),
    [points, width, minSpan, maxValue],
  );
  const lastIndex = points.length - 1;
  const currentIndex = selectedIndex ?? lastIndex;

  function selectNearestPoint({ x }: { x: number }) {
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
    .onStart(selectNearestPoint)
    .onUpdate(selectNearestPoint)
    .onEnd(() => onSelect(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      if (findNearestIndex(layout.positions, event.x) === selectedIndex) onSelect(null);
      else selectNearestPoint(event);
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
        <DateLabels ticks={layout.dateTicks} />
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

/** The outer labels align with the chart's edges, and a middle one is centred on its date. */
function DateLabels({ ticks }: { ticks: ChartLayout['dateTicks'] }) {
  const middleTick = ticks.length > 2 ? ticks[1] : undefined;
  const outerTicks = ticks.filter((tick) => tick !== middleTick);

  return (
    <View>
      <View
        className={joinClassNames(
          'flex-row',
          outerTicks.length > 1 ? 'justify-between' : 'justify-center',
        )}
        style={{ paddingHorizontal: PLOT_INSET / 2 }}
      >
        {outerTicks.map(({ label }) => (
          <AxisLabel key={label} label={label} />
        ))}
      </View>
      {middleTick && (
        <View
          className="absolute items-center"
          style={{ left: middleTick.x - DATE_LABEL_WIDTH / 2, width: DATE_LABEL_WIDTH }}
        >
          <AxisLabel label={middleTick.label} />
        </View>
      )}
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
