import type { ProfileResponse } from '@/api/generated';
import { ListGroup } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { useIsAdult } from '@/hooks/useIsAdult';

import { Glp1Effects } from './Glp1Effects';
import { SwitchRow } from './SwitchRow';
import { SettingProposalSheet } from './SettingProposalSheet';
import { useSettingProposal } from './useSettingProposal';

const EXPLANATION =
  'Keep your muscle while you lose weight on a GLP-1 medication: more protein, ' +
  'a cut of at most 1% a week, and every big lift stays in a shorter session.';

export function Glp1Group({ profile }: { profile: ProfileResponse }) {
  const showToast = useToast();
  const { proposeChange, sheetProps } = useSettingProposal();
  const isAdult = useIsAdult();
  if (!isAdult) return null;
  const { change } = sheetProps;

  return (
    <>
      <ListGroup title="Health" footnote={EXPLANATION}>
        <SwitchRow
          title="GLP-1 mode"
          icon="medical-outline"
          isEnabled={profile.is_glp1_mode}
          onChange={(isEnabled) =>
            proposeChange({ kind: 'change_glp1_mode', is_enabled: isEnabled })
          }
        />
      </ListGroup>
      <SettingProposalSheet
        {...sheetProps}
        header={
          change?.kind === 'change_glp1_mode' && (
            <Glp1Effects isEnabled={change.is_enabled} maxProteinG={profile.max_protein_g} />
          )
        }
        onApproved={() => showToast({ type: 'success', message: 'GLP-1 mode saved' })}
      />
    </>
  );
}
