import { max, startOfDay, subDays, subMinutes } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import type { CardioType, PlannedCardio } from '@/api/generated';
import { zCardioType } from '@/api/generated/zod.gen';
import { useCardioWrite } from '@/cardio/hooks';
import {
  Button,
  Card,
  OptionCard,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { CARDIO_LABELS } from '@/constants/labels';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { formatMinutes } from '@/utils/dates';
import { goBack } from '@/utils/goBack';

import { CARDIO_ICONS } from './cardioText';
import { MinutesForm } from './MinutesForm';

const DAY_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'yesterday', label: 'Yesterday' },
] as const;

interface NewCardioScreenProps {
  planned: PlannedCardio | undefined;
  onLogged: (type: CardioType, minutes: number) => void;
}

export function NewCardioScreen({ planned, onLogged }: NewCardioScreenProps) {
  const { clock } = useServices();
  const { cardioStore } = useAccount();
  const { runWrite, isWriting } = useCardioWrite();
  const [type, setType] = useState(planned?.type ?? 'walk');
  const [day, setDay] = useState<'today' | 'yesterday'>('today');

  async function logSession(minutes: number) {
    const finishedAt = subDays(clock.now(), day === 'today' ? 0 : 1);
    // The start dates the session, so it must not fall before the chosen day.
    const startedAt = max([subMinutes(finishedAt, minutes), startOfDay(finishedAt)]);
    await cardioStore.logSession(type, startedAt, minutes);
    onLogged(type, minutes);
  }

  return (
    <Screen
      header={<ScreenHeader title="Walk or run" navigation={{ type: 'close', onPress: goBack }} />}
      footer={
        <Button
          label="Start timer"
          icon="play"
          onPress={() => runWrite(() => cardioStore.startTimer(type))}
        />
      }
    >
      <View role="radiogroup" aria-label="Activity" className="gap-2">
        {zCardioType.options.map((option) => (
          <OptionCard
            key={option}
            icon={CARDIO_ICONS[option]}
            title={CARDIO_LABELS[option]}
            description={
              option === planned?.type
                ? `${formatMinutes(planned.minutes)} planned today`
                : undefined
            }
            selected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </View>
      <Card className="gap-3">
        <Text role="heading" variant="heading">
          Already done it?
        </Text>
        <SegmentedControl label="Day" options={DAY_OPTIONS} value={day} onChange={setDay} />
        <MinutesForm
          initialMinutes={planned?.minutes}
          submitLabel={`Log ${type}`}
          submitVariant="secondary"
          isSubmitting={isWriting}
          onSubmit={(minutes) => runWrite(() => logSession(minutes))}
        />
      </Card>
    </Screen>
  );
}
