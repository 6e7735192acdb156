import type { ProfileResponse } from '@/api/generated';
import { ListGroup } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/dates';

import { ChoiceRow } from './ChoiceRow';
import { SettingProposalSheet } from './SettingProposalSheet';
import { useSettingProposal } from './useSettingProposal';

/** In calendar years, since the profile holds only the birth year. */
const MIN_GLP1_AGE = 18;
const OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
] as const;
const EXPLANATION =
  'For when you’re taking a GLP-1 medication and want to keep your muscle while you lose weight. ' +
  'Whenever a session has to be shorter, every big lift stays in and loses sets instead.';

export function Glp1Group({ profile }: { profile: ProfileResponse }) {
  const showToast = useToast();
  const { proposeChange, sheetProps } = useSettingProposal();
  const age = Number(formatDate(useToday(), 'yyyy')) - profile.birth_year;
  if (age < MIN_GLP1_AGE) return null;

  return (
    <>
      <ListGroup title="Health" footnote={EXPLANATION}>
        <ChoiceRow
          title="GLP-1 mode"
          icon="medical-outline"
          options={OPTIONS}
          value={profile.is_glp1_mode ? 'on' : 'off'}
          onChange={(value) =>
            proposeChange({ kind: 'change_glp1_mode', is_enabled: value === 'on' })
          }
        />
      </ListGroup>
      <SettingProposalSheet
        {...sheetProps}
        onApproved={() => showToast({ type: 'success', message: 'GLP-1 mode saved' })}
      />
    </>
  );
}
