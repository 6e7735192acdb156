import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { CoachPersona } from '@/api/generated';
import { useProfileQuery, useUpdateProfileMutation } from '@/api/profile';
import { Banner, Button, OfflineBanner, OptionCard, Sheet } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import { PERSONAS } from './personas';

export function PersonaPicker() {
  const savedPersona = useProfileQuery().data?.coach_persona;
  const update = useUpdateProfileMutation();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const persona = update.isPending ? update.variables.coach_persona : savedPersona;
  const label = PERSONAS.find(({ value }) => value === persona)?.label ?? 'Personality';

  function openSheet() {
    update.reset();
    setIsSheetVisible(true);
  }

  function savePersona(value: CoachPersona) {
    if (update.isPending) return;
    update.mutate({ coach_persona: value }, { onSuccess: () => setIsSheetVisible(false) });
  }

  return (
    <>
      <Button
        label={label}
        aria-label={`Personality: ${label}`}
        trailingIcon="chevron-down"
        variant="secondary"
        size="small"
        onPress={openSheet}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Personality"
        subtitle="The same advice, in a different voice."
      >
        {!isOnline && <OfflineBanner message="Reconnect to change the personality." />}
        {update.isError && <Banner tone="danger" message={getErrorMessage(update.error)} />}
        <View role="radiogroup" aria-label="Personality" className="gap-2 pb-3">
          {PERSONAS.map(({ value, label: title, icon, sample }) => (
            <OptionCard
              key={value}
              title={title}
              description={sample}
              icon={icon}
              selected={value === persona}
              disabled={!isOnline && value !== persona}
              onPress={() => savePersona(value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
