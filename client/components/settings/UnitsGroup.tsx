import type { HeightUnit, ProfileResponse, WeightUnit } from '@/api/generated';
import { useUpdateProfileMutation } from '@/api/profile';
import { HEIGHT_UNIT_OPTIONS, WEIGHT_UNIT_OPTIONS } from '@/components/profile/unitOptions';
import { ListGroup } from '@/components/ui';
import { useToast } from '@/context/ToastContext';
import { useErrorToast } from '@/hooks/useErrorToast';

import { ChoiceRow } from './ChoiceRow';
import { SettingProposalSheet } from './SettingProposalSheet';
import { useSettingProposal } from './useSettingProposal';

export function UnitsGroup({ profile }: { profile: ProfileResponse }) {
  const showToast = useToast();
  const showError = useErrorToast();
  const update = useUpdateProfileMutation();
  const { proposeChange, sheetProps } = useSettingProposal();

  function proposeWeightUnit(unit: WeightUnit) {
    proposeChange({ kind: 'change_units', weight_unit: unit });
  }

  function saveHeightUnit(unit: HeightUnit) {
    update.mutate({ height_unit: unit }, { onError: showError });
  }

  return (
    <>
      <ListGroup title="Units">
        <ChoiceRow
          title="Weight"
          icon="scale-outline"
          options={WEIGHT_UNIT_OPTIONS}
          value={profile.weight_unit}
          onChange={proposeWeightUnit}
        />
        <ChoiceRow
          title="Height"
          icon="body-outline"
          options={HEIGHT_UNIT_OPTIONS}
          value={(update.isPending && update.variables.height_unit) || profile.height_unit}
          onChange={saveHeightUnit}
        />
      </ListGroup>
      <SettingProposalSheet
        {...sheetProps}
        onApproved={() => showToast({ type: 'success', message: 'Weight unit saved' })}
      />
    </>
  );
}
