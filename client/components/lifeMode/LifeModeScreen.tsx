import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { LifeModeKind, LifeModeResponse, PlanResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useProfileQuery } from '@/api/profile';
import { EquipmentField } from '@/components/profile/EquipmentField';
import { useApprovalToast } from '@/components/proposals/useApprovalToast';
import { SettingFormScreen } from '@/components/settings/SettingFormScreen';
import { ErrorState, Screen, ScreenHeader, Text, type ScreenScrollRef } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { addDaysToDate } from '@/utils/dates';
import { goBack } from '@/utils/goBack';

import { DateField } from './DateField';
import {
  createLifeModeSchema,
  listReturnChoices,
  listStartChoices,
  MAX_LIFE_MODE_DAY_COUNT,
  type LifeModeValues,
} from './lifeModeForm';
import { LifeModeList } from './LifeModeList';
import { isLifeModeDate, listUnfinishedLifeModes } from './lifeModes';
import { LifeModeSkeleton } from './LifeModeSkeleton';
import { ModeField } from './ModeField';
import { RestField } from './RestField';

const TITLE = 'Life mode';

interface LifeModeScreenProps {
  initialMode?: LifeModeKind;
  /** Identifies the life mode to edit. */
  initialStartDate?: string;
}

export function LifeModeScreen(props: LifeModeScreenProps) {
  const { data: plan, error, refetch } = usePlanQuery();
  if (plan) return <LifeModeEditor plan={plan} {...props} />;

  return (
    <Screen header={<ScreenHeader title={TITLE} navigation={{ type: 'back', onPress: goBack }} />}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
      ) : (
        <LifeModeSkeleton />
      )}
    </Screen>
  );
}

function LifeModeEditor({
  plan,
  initialMode,
  initialStartDate,
}: LifeModeScreenProps & { plan: PlanResponse }) {
  const today = useToday();
  // Approval changes the plan while this screen is still showing.
  const [lifeModes] = useState(listUnfinishedLifeModes(plan, today));
  const [target, setTarget] = useState<FormTarget>({
    current:
      lifeModes.find(({ start_date }) => start_date === initialStartDate) ??
      lifeModes.find(({ mode }) => !initialMode || mode === initialMode),
    newMode: initialMode ?? 'travel',
    newStartDate: today,
  });

  function editLifeMode(current: LifeModeResponse | undefined) {
    setTarget({ current, newMode: 'travel', newStartDate: lifeModes.at(-1)?.end_date ?? today });
  }

  return (
    <LifeModeForm
      key={target.current?.start_date ?? 'new'}
      {...target}
      lifeModes={lifeModes}
      onEdit={editLifeMode}
    />
  );
}

/** The form edits `current`. With none, it adds a life mode, starting from the other two values. */
interface FormTarget {
  current: LifeModeResponse | undefined;
  newMode: LifeModeKind;
  newStartDate: string;
}

interface LifeModeFormProps extends FormTarget {
  lifeModes: readonly LifeModeResponse[];
  onEdit: (lifeMode: LifeModeResponse | undefined) => void;
}

function LifeModeForm({ current, newMode, newStartDate, lifeModes, onEdit }: LifeModeFormProps) {
  const today = useToday();
  const showApprovalToast = useApprovalToast();
  const usualEquipment = useProfileQuery().data?.equipment ?? [];
  const defaultValues: LifeModeValues = {
    mode: current?.mode ?? newMode,
    start_date: current?.start_date ?? newStartDate,
    end_date: current?.end_date ?? null,
    equipment: current?.mode === 'travel' ? (current.equipment ?? usualEquipment) : null,
    is_full_rest: current?.mode === 'illness' ? current.is_full_rest : true,
  };
  const isRunning = current !== undefined && isLifeModeDate(current, today);
  // The new dates overlap a running life mode, which resumes after them if the mode is another.
  const schema = createLifeModeSchema(today, isRunning ? undefined : current);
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
    isRunning && mode.value === current.mode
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
      onApproved={(proposal) => showApprovalToast(proposal.title, proposal)}
      onClose={goBack}
      renderHeader={(proposeChange) => (
        <LifeModeList
          lifeModes={lifeModes}
          edited={current}
          today={today}
          onEdit={onEdit}
          onEnd={({ start_date }) => proposeChange({ kind: 'end_life_mode', start_date })}
        />
      )}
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
