import type { ReactNode } from 'react';

import type { CalendarDay } from '@/components/plan/calendar';
import { DateTile } from '@/components/plan/DateTile';
import { Badge, Card } from '@/components/ui';
import { CARDIO_LABELS } from '@/constants/labels';
import { formatMinutes } from '@/utils/dates';

import { CardioRow } from './CardioRow';
import { formatCardioTotals } from './cardioText';
import { StartCardioButton } from './StartCardioButton';

interface DayCardioCardProps {
  day: CalendarDay;
  isToday: boolean;
  /** Shows the date in place of the first row's icon. */
  hasDateTile?: boolean;
  footer?: ReactNode;
}

/** A day's planned and logged walks and runs. Renders nothing without them or a `footer`. */
export function DayCardioCard({ day, isToday, hasDateTile = false, footer }: DayCardioCardProps) {
  const { plannedCardio, cardioSessions } = day;
  if (!plannedCardio && cardioSessions.length === 0 && !footer) return null;
  const dateTile = hasDateTile ? (
    <DateTile date={day.date} variant={isToday ? 'today' : 'default'} />
  ) : undefined;
  const isLiftingDay = day.sessions.length > 0;
  const timing = isLiftingDay ? 'after lifting' : 'easy pace';

  return (
    <Card padded={false} className="gap-3 p-3">
      {plannedCardio && (
        <CardioRow
          type={plannedCardio.type}
          title={CARDIO_LABELS[plannedCardio.type]}
          detail={`${formatMinutes(plannedCardio.minutes)} · ${timing}`}
          leading={dateTile}
          trailing={
            isToday && (
              <StartCardioButton
                type={plannedCardio.type}
                variant={isLiftingDay ? 'secondary' : 'primary'}
              />
            )
          }
        />
      )}
      {cardioSessions.map((session, index) => (
        <CardioRow
          key={session.id}
          type={session.type}
          title={CARDIO_LABELS[session.type]}
          detail={formatCardioTotals(session)}
          leading={index === 0 ? dateTile : undefined}
          trailing={<Badge label="Done" icon="checkmark" tone="accent" />}
        />
      ))}
      {footer}
    </Card>
  );
}
