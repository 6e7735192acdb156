import type { CardioType } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useCardioTimer } from '@/cardio/hooks';
import { CARDIO_LABELS } from '@/constants/labels';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useToday } from '@/hooks/useToday';
import { formatMinutes } from '@/utils/dates';
import { goBack } from '@/utils/goBack';

import { CardioTimerScreen } from './CardioTimerScreen';
import { NewCardioScreen } from './NewCardioScreen';

export function CardioScreen() {
  const { haptics } = useServices();
  const showToast = useToast();
  const today = useToday();
  const timer = useCardioTimer();
  const planned = usePlanQuery().data?.planned_cardio.find(({ date }) => date === today);

  function handleLogged(type: CardioType, minutes: number) {
    haptics.play('success');
    showToast({ message: `${CARDIO_LABELS[type]} logged · ${formatMinutes(minutes)}` });
    goBack();
  }

  if (!timer) return <NewCardioScreen planned={planned} onLogged={handleLogged} />;
  return (
    <CardioTimerScreen
      timer={timer}
      plannedMinutes={planned?.type === timer.type ? planned.minutes : undefined}
      onLogged={handleLogged}
    />
  );
}
