import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { LifeModeKind, PlanResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useProfileQuery } from '@/api/profile';
import { EquipmentField } from '@/components/profile/EquipmentField';
import { useUndoToast } from '@/components/proposals/useUndoToast';
import { SettingFormScreen } from '@/components/settings/SettingFormScreen';
import {
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  Text,
  type ScreenScrollRef,
} from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { addDaysToDate } from '@/utils/dates';
import { goBack } from '@/utils/goBack';

import { CurrentLifeModeCard } from './CurrentLifeModeCard';
import { DateField } from './DateField';
import {
  createLifeModeSchema,
  listReturnChoices,
  listStartChoices,
  MAX_LIFE_MODE_DAY_COUNT,
  type LifeModeValues,
} from './lifeModeForm';
import { getUnfinishedLifeMode, isLifeModeDate } from './lifeModes';
import { ModeField } from './ModeField';
import { RestField } from './RestField';

const TITLE = 'Life mode';

interface LifeModeScreenProps {
  initialMode?: LifeModeKind;
}

export function LifeModeScreen({ initialMode }: LifeModeScreenProps) {
  const { data: plan, error, refetch } = usePlanQuery();
  if (plan) return <LifeModeForm plan={plan} initialMode={initialMode} />;

  return (
    <Screen header={<ScreenHeader title={TITLE} navigation={{ type: 'back', onPress: goBack }} />}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
      ) : (
        <ListSkeleton label="Loading your plan" rowCount={4} />
      )}
    </Screen>
  );
}

function LifeModeForm({ plan, initialMode }: LifeModeScreenProps & { plan: PlanResponse }) {
  const today = useToday();
  const showUndoToast = useUndoToast();
  const usualEquipment = useProfileQuery().data?.equipment ?? [];
  // Approval changes the plan while this screen is still showing.
  const [current] = useState(getUnfinishedLifeMode(plan, today));
  const defaultValues: LifeModeValues = {
    mode: initialMode ?? current?.mode ?? 'travel',
    start_date: current?.start_date ?? today,
    end_date: current?.end_date ?? null,
    equipment: current?.mode === 'travel' ? (current.equipment ?? usualEquipment) : null,
    is_full_rest: current?.mode === 'illness' ? current.is_full_rest : true,
  };
  const isRunning = isLifeModeDate(current, today);
  const schema = createLifeModeSchema(today, current && isRunning ? current.equipment : null);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { control } = form;
  const mode = useController({ control, name: 'mode' }).field;
  const startDate = useController({
    control,
    name: 'start_date',
    rules: { deps: 'end_date' },
  }).field;
  const endDate = useController({ control, name: 'end_date' });
  const equipment = useController({ control, name: 'equipment' });
  const fullRest = useController({ control, name: 'is_full_rest' }).field;

  const scrollRef = useRef<ScreenScrollRef>(null);
  const fieldOffsetsRef = useRef({ end_date: 0, equipment: 0 });

  const firstDate = startDate.value > today ? startDate.value : today;
  const maxDate = addDaysToDate(today, MAX_LIFE_MODE_DAY_COUNT);
  const returnChoices =
    current && isRunning
      ? listReturnChoices(current.end_date, maxDate, '+')
      : listReturnChoices(firstDate, maxDate);

  function scrollToError(errors: FieldErrors<LifeModeValues>) {
    const y = fieldOffsetsRef.current[errors.end_date ? 'end_date' : 'equipment'];
    scrollRef.current?.scrollTo({ y });
  }

  return (
    <SettingFormScreen
      title={TITLE}
      form={form}
      scrollRef={scrollRef}
      onInvalid={scrollToError}
      submitLabel={current ? undefined : 'See my week'}
      canSubmitUnchanged={mode.value !== current?.mode}
      onApproved={(proposal) => showUndoToast(proposal.title, proposal)}
      onClose={goBack}
      renderHeader={(proposeChange) =>
        current && (
          <CurrentLifeModeCard
            lifeMode={current}
            today={today}
            onEnd={() => proposeChange({ kind: 'end_life_mode' })}
          />
        )
      }
    >
      <ModeField value={mode.value} onChange={mode.onChange} />
      {mode.value === 'illness' && (
        <RestField isFullRest={fullRest.value} onChange={fullRest.onChange} />
      )}
      {!isRunning && (
        <DateField
          label="Starts"
          value={firstDate}
          minDate={today}
          maxDate={addDaysToDate(maxDate, -1)}
          choices={listStartChoices(today)}
          onChange={startDate.onChange}
        />
      )}
      <View
        onLayout={({ nativeEvent }) => (fieldOffsetsRef.current.end_date = nativeEvent.layout.y)}
      >
        <DateField
          label="Usual plan returns"
          value={endDate.field.value}
          minDate={addDaysToDate(firstDate, 1)}
          maxDate={maxDate}
          choices={returnChoices}
          error={endDate.fieldState.error?.message}
          onChange={endDate.field.onChange}
        />
      </View>
      {mode.value === 'travel' && (
        <View
          className="gap-2"
          onLayout={({ nativeEvent }) => (fieldOffsetsRef.current.equipment = nativeEvent.layout.y)}
        >
          <Text role="heading" variant="heading">
            Equipment there
          </Text>
          <EquipmentField
            value={equipment.field.value}
            error={equipment.fieldState.error?.message}
            onChange={equipment.field.onChange}
          />
        </View>
      )}
    </SettingFormScreen>
  );
}
