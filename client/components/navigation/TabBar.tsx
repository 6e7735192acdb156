import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Fragment } from 'react';
import { Pressable, View } from 'react-native';

import { useUnreadCount } from '@/api/coach';
import { useDraftMeals } from '@/api/meals';
import { Icon, Text, type IconName } from '@/components/ui';

import { CountBadge } from './CountBadge';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: Tab[] = [
  { routeName: 'index', label: 'Today', icon: 'barbell-outline', selectedIcon: 'barbell' },
  { routeName: 'food', label: 'Food', icon: 'restaurant-outline', selectedIcon: 'restaurant' },
  {
    routeName: 'coach',
    label: 'Coach',
    icon: 'chatbubble-ellipses-outline',
    selectedIcon: 'chatbubble-ellipses',
  },
  {
    routeName: 'progress',
    label: 'Progress',
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
];

const CAMERA_BUTTON_INDEX = 2;
// Five columns leave no room for larger labels.
const MAX_LABEL_FONT_SCALE = 1.3;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedRouteName = state.routes[state.index]?.name;
  const badges: Record<string, { count: number; description: string }> = {
    food: { count: useDraftMeals().length, description: 'to confirm' },
    coach: { count: useUnreadCount(), description: 'unread' },
  };

  function selectTab(routeName: string) {
    // Lists scroll to the top on this event when their tab is already selected.
    const event = navigation.emit({
      type: 'tabPress',
      target: state.routes.find((route) => route.name === routeName)?.key,
      canPreventDefault: true,
    });
    if (routeName !== selectedRouteName && !event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View className="border-t border-track bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row">
        {TABS.map(({ routeName, label, icon, selectedIcon }, index) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'accent' : 'muted';
          const badge = badges[routeName];
          const hasBadge = badge !== undefined && badge.count > 0 && !isSelected;
          return (
            <Fragment key={routeName}>
              {index === CAMERA_BUTTON_INDEX && <View className="flex-1" />}
              <Pressable
                role="tab"
                aria-label={hasBadge ? `${label}, ${badge.count} ${badge.description}` : label}
                aria-selected={isSelected}
                onPress={() => selectTab(routeName)}
                className="flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-60"
              >
                <View>
                  <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
                  {hasBadge && <CountBadge count={badge.count} />}
                </View>
                <Text
                  variant="labelStrong"
                  color={color}
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {label}
                </Text>
              </Pressable>
            </Fragment>
          );
        })}
      </View>
      <CameraButton />
    </View>
  );
}

/** Drawn over the empty middle column, because a tab list may hold only tabs. */
function CameraButton() {
  return (
    <Pressable
      role="button"
      aria-label="Log a meal"
      onPress={() => router.navigate('/meal')}
      className="absolute -top-1.5 h-14 w-14 items-center justify-center self-center rounded-full bg-accent active:opacity-80"
    >
      <Icon name="camera" size={26} color="onAccent" />
    </Pressable>
  );
}
