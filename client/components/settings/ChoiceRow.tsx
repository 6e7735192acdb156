import { View } from 'react-native';

import { ListRow, SegmentedControl, type IconName } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const MAX_INLINE_OPTION_COUNT = 2;

/** A list row with a segmented control, which moves below the title when it needs the width. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const isLargeText = useIsLargeText();
  const isInline = options.length <= MAX_INLINE_OPTION_COUNT && !isLargeText;
  const control = (
    <SegmentedControl
      label={title}
      options={options}
      value={value}
      onChange={(selected) => selected !== value && onChange(selected)}
      className={isInline ? 'w-36' : 'mx-4 mb-4'}
    />
  );

  if (isInline) return <ListRow title={title} icon={icon} trailing={control} />;
  return (
    <View>
      <ListRow title={title} icon={icon} />
      {control}
    </View>
  );
}
