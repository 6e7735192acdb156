/** The concrete choices that Adjust offers for a session. */
import type { Equipment, ProposalRequest, SessionResponse } from '@/api/generated';
import type { Catalogue } from '@/api/exercises';
import { EQUIPMENT_LABELS } from '@/constants/labels';
import { addDaysToDate, DAYS_PER_WEEK, formatDate, formatLongDate } from '@/utils/dates';

export interface AdjustChoice {
  label: string;
  operation: ProposalRequest['operations'][number];
  /** Defaults to the one session. */
  scope?: ProposalRequest['scope'];
  /** The toast that confirms the approval. */
  confirmation: string;
}

const MINUTE_CHOICES = [15, 20, 30, 45, 60, 90];

export function listTimeChoices(session: SessionResponse): AdjustChoice[] {
  return MINUTE_CHOICES.filter((minutes) => minutes < session.estimated_minutes).map((minutes) => ({
    label: `${minutes} min`,
    operation: { kind: 'shorten_session', minutes },
    confirmation: `Shortened to fit ${minutes} min`,
  }));
}

/** One for each piece of equipment that the session needs, which leaves the rest available. */
export function listEquipmentChoices(
  session: SessionResponse,
  catalogue: Catalogue,
  availableEquipment: readonly Equipment[],
): AdjustChoice[] {
  const usedEquipment = session.exercises
    .filter((exercise) => !exercise.paused_region)
    .flatMap((exercise) => catalogue.get(exercise.exercise_id)?.required_equipment ?? []);

  return [...new Set(usedEquipment)].map((missingItem) => ({
    label: EQUIPMENT_LABELS[missingItem],
    operation: {
      kind: 'limit_equipment',
      equipment: availableEquipment.filter((item) => item !== missingItem),
    },
    confirmation: `No ${EQUIPMENT_LABELS[missingItem].toLowerCase()} needed`,
  }));
}

export function listEnergyChoices(session: SessionResponse): AdjustChoice[] {
  const choices: AdjustChoice[] = [];
  if (!session.adjustments.includes('low_energy')) {
    choices.push({
      label: 'Lighter session',
      operation: { kind: 'lighten_session' },
      confirmation: `${session.name} is lighter`,
    });
  }
  // A deload begins at the next unstarted session.
  if (session.status === 'planned' && !session.adjustments.includes('deload')) {
    choices.push({
      label: 'Lighter week',
      operation: { kind: 'start_deload' },
      scope: 'template',
      confirmation: 'Your week is lighter',
    });
  }
  return choices;
}

/** Skipping, and the free days among the next six. A started session can do neither. */
export function listDateChoices(
  session: SessionResponse,
  sessions: readonly SessionResponse[],
  today: string,
): AdjustChoice[] {
  if (session.status !== 'planned') return [];

  const tomorrow = addDaysToDate(today, 1);
  const moves = Array.from({ length: DAYS_PER_WEEK - 1 }, (_, index) =>
    addDaysToDate(tomorrow, index),
  )
    .filter((date) => sessions.every((other) => other.date !== date))
    .map<AdjustChoice>((date) => ({
      label: date === tomorrow ? 'Tomorrow' : formatDate(date, 'EEE'),
      operation: { kind: 'move_session', date },
      confirmation: `Moved to ${formatLongDate(date)}`,
    }));
  return [
    ...moves,
    {
      label: 'Skip it',
      operation: { kind: 'skip_session' },
      confirmation: `${session.name} skipped`,
    },
  ];
}
