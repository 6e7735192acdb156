import type { DiffScope, ProposalResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { SegmentedControl } from '@/components/ui';
import { useToday } from '@/hooks/useToday';

interface ScopeControlProps {
  proposal: ProposalResponse;
  onChange: (scope: DiffScope) => void;
}

export function ScopeControl({ proposal, onChange }: ScopeControlProps) {
  const today = useToday();
  const session = usePlanQuery().data?.sessions.find(({ id }) => id === proposal.session_id);
  const isToday = session && (session.status === 'in_progress' || session.date <= today);

  return (
    <SegmentedControl<DiffScope>
      label="How long the change lasts"
      options={[
        { value: 'session', label: isToday ? 'Today only' : 'This session only' },
        { value: 'template', label: 'From now on' },
      ]}
      value={proposal.scope}
      onChange={(scope) => scope !== proposal.scope && onChange(scope)}
    />
  );
}
