import { Pressable, View } from 'react-native';

import type { Product } from '@/adapters/entitlements';
import { Icon, Text } from '@/components/ui';
import { joinClassNames } from '@/utils/joinClassNames';

import { formatPrice } from './subscriptionText';

const PERIOD_TITLES = { year: 'Yearly', month: 'Monthly' };
// At a larger scale, "Monthly" does not fit beside its icon on a 360-point screen.
const MAX_TITLE_FONT_SCALE = 1.5;

interface PlanTileProps {
  product: Product;
  savingPercent: number;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanTile({ product, savingPercent, selected, disabled, onPress }: PlanTileProps) {
  const title = PERIOD_TITLES[product.period];
  const note = savingPercent > 0 ? `Save ${savingPercent}%` : 'Cancel any time';

  return (
    <Pressable
      role="radio"
      aria-label={`${title}, ${formatPrice(product)}, ${note}`}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={joinClassNames(
        'flex-1 rounded-card border-[1.5px] px-4 py-3 active:opacity-70',
        selected ? 'border-accent bg-accent-tint' : 'border-track bg-surface',
      )}
    >
      <View className="flex-row items-center justify-between gap-1">
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} className="shrink">
          {title}
        </Text>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          color={selected ? 'accent' : 'muted'}
        />
      </View>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {product.displayPrice}
      </Text>
      <Text
        variant={savingPercent > 0 ? 'captionStrong' : 'caption'}
        color={savingPercent > 0 ? 'accent' : 'muted'}
      >
        {note}
      </Text>
    </Pressable>
  );
}
