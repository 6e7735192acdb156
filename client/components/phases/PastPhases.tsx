import type { PastPhaseResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { ListGroup, ListRow } from '@/components/ui';
import { formatDate } from '@/utils/dates';

import { GOALS, formatWeightChange } from './phaseText';

export function PastPhases({ phases }: { phases: PastPhaseResponse[] }) {
  const unit = useWeightUnit();
  if (phases.length === 0) return null;

  return (
    <ListGroup title="Past phases">
      {phases.map((phase) => (
        <ListRow
          key={phase.id}
          icon={GOALS[phase.goal].icon}
          title={GOALS[phase.goal].label}
          subtitle={`${formatDate(phase.start_date, 'd MMM')} to ${formatDate(phase.end_date, 'd MMM yyyy')}`}
          value={formatWeightChange(phase.end_kg - phase.start_kg, unit)}
        />
      ))}
    </ListGroup>
  );
}
