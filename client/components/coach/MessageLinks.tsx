import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { LinkKind, LinkResponse } from '@/api/generated';
import { ExerciseSheet } from '@/components/exercises/ExerciseSheet';
import { Chip, type IconName } from '@/components/ui';

const LINK_ICONS: Record<LinkKind, IconName> = {
  exercise: 'play-circle-outline',
  food: 'restaurant-outline',
  history: 'time-outline',
  meal_plan: 'sparkles-outline',
  memory: 'bookmark-outline',
  phase: 'speedometer-outline',
  phase_setup: 'flag-outline',
  plan: 'calendar-outline',
  settings: 'settings-outline',
};

const LINK_ROUTES: Record<Exclude<LinkKind, 'exercise'>, string> = {
  food: '/food',
  history: '/history',
  meal_plan: '/meal-plan',
  memory: '/memory',
  phase: '/phase',
  phase_setup: '/phase/setup',
  plan: '/plan',
  settings: '/settings',
};

function MessageLink({ link: { kind, label, exercise_id, goal } }: { link: LinkResponse }) {
  const router = useRouter();
  const exercise = useCatalogue().get(exercise_id ?? '');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openLink() {
    if (kind === 'exercise') setIsSheetVisible(true);
    else if (goal) router.navigate({ pathname: LINK_ROUTES[kind], params: { goal } });
    else router.navigate(LINK_ROUTES[kind]);
  }

  return (
    <>
      <Chip label={label} icon={LINK_ICONS[kind]} onPress={openLink} />
      {exercise && (
        <ExerciseSheet
          exercise={exercise}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

export function MessageLinks({ links }: { links: LinkResponse[] }) {
  if (links.length === 0) return null;
  return (
    <View role="group" aria-label="Links" className="-my-1 flex-row flex-wrap gap-x-2">
      {links.map((link) => (
        <MessageLink key={`${link.kind} ${link.exercise_id}`} link={link} />
      ))}
    </View>
  );
}
