import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import type { Nutrients } from '@/api/generated';
import { formatRemainder, getRemainder } from '@/components/food/macros';
import { useDayNutrition } from '@/components/food/useDayNutrition';
import { PhaseBadge } from '@/components/phases/PhaseBadge';
import { Button, Card, Skeleton, Text } from '@/components/ui';
import { formatKcal } from '@/utils/nutrients';

import { RingStat } from './RingStat';

export function LeftToEatCard({ today }: { today: string }) {
  const { eaten, targets, error, refetch } = useDayNutrition(today);

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          Left to eat
        </Text>
        <PhaseBadge />
      </View>
      {targets && <RemainingRings eaten={eaten} targets={targets} />}
      {!targets && !error && <Skeleton className="h-[60px]" />}
      {!targets && error && (
        <View className="flex-row items-center gap-3">
          <Text color="muted" className="flex-1">
            Your food targets didn’t load.
          </Text>
          <Button label="Reload" variant="secondary" size="small" onPress={() => void refetch()} />
        </View>
      )}
    </Card>
  );
}

function RemainingRings({ eaten, targets }: { eaten: Nutrients; targets: Nutrients }) {
  const kcal = getRemainder(eaten.kcal, targets.kcal);
  const protein = getRemainder(eaten.protein_g, targets.protein_g);
  const isProteinMet = protein.isOver || protein.amount === 0;
  const kcalLabel = formatRemainder(kcal);
  const proteinLabel = isProteinMet ? 'Protein target hit' : `${protein.amount} g protein left`;

  return (
    <Pressable
      role="button"
      aria-label={`${kcalLabel}, ${proteinLabel}`}
      accessibilityHint="Opens your food log"
      onPress={() => router.navigate('/food')}
      className="flex-row flex-wrap gap-3 active:opacity-70"
    >
      <RingStat
        icon="flame"
        color="accent"
        progress={kcal.progress}
        label={kcalLabel}
        caption={kcal.isOver ? 'kcal over' : 'kcal'}
      >
        {formatKcal(kcal.amount)}
      </RingStat>
      <RingStat
        icon={isProteinMet ? 'checkmark' : 'water'}
        color="protein"
        progress={protein.progress}
        label={proteinLabel}
        caption="protein"
      >
        {isProteinMet ? 'Done' : `${protein.amount} g`}
      </RingStat>
    </Pressable>
  );
}
