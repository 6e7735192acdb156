import type { PastPhaseResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { ListGroup, ListRow } from '@/components/ui';
import { formatDate, formatFullDate } from '@/utils/dates';
import { formatWeightChange } from '@/utils/weight';

import { GOALS } from './phaseText';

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
          subtitle={`${formatDate(phase.start_date, 'd MMM')} to ${formatFullDate(phase.end_date)}`}
          value={`${formatWeightChange(phase.start_kg, phase.end_kg, unit)} ${unit}`}
        />
      ))}
    </ListGroup>
  );
}
