import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type IconName } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';

interface SwitchRowProps {
  title: string;
  icon: IconName;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the control. It shows `isEnabled` only, so a refused change never moves it. */
export function SwitchRow({ title, icon, isEnabled, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isEnabled}
      onPress={() => onChange(!isEnabled)}
      className="active:opacity-60"
    >
      <ListRow title={title} icon={icon} trailing={<SwitchTrack isEnabled={isEnabled} />} />
    </Pressable>
  );
}

function SwitchTrack({ isEnabled }: { isEnabled: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isEnabled ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <View
      className={joinClassNames(
        'w-[50px] flex-row rounded-full p-1',
        isEnabled ? 'bg-accent' : 'bg-track',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={joinClassNames(
            'h-[22px] w-[22px] rounded-full',
            isEnabled ? 'bg-on-accent' : 'bg-muted',
          )}
        />
      </Animated.View>
    </View>
  );
}
