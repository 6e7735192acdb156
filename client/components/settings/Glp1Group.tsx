import type { ProfileResponse } from '@/api/generated';
import { ListGroup } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { useIsAdult } from '@/hooks/useIsAdult';

import { ChoiceRow } from './ChoiceRow';
import { SettingProposalSheet } from './SettingProposalSheet';
import { useSettingProposal } from './useSettingProposal';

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
  const isAdult = useIsAdult();
  if (!isAdult) return null;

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
