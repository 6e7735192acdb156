import { useState } from 'react';

import { useCatalogue } from '@/api/exercises';
import type { ProfileResponse } from '@/api/generated';
import { LoadStepSheet } from '@/components/proposals/LoadStepSheet';
import { ListGroup, ListRow } from '@/components/ui';
import { formatWeight } from '@/utils/weight';

export function LoadStepsGroup({ profile }: { profile: ProfileResponse }) {
  const catalogue = useCatalogue();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const steps = Object.entries(profile.step_kg_by_exercise);

  function openSheet(exerciseId: string) {
    setSelectedId(exerciseId);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListGroup
        title="Weight steps"
        footnote="If a machine or your plates go up in other steps, open that exercise in your plan and tap Weight step."
      >
        {steps.length === 0 && <ListRow title="Standard steps for every exercise" />}
        {steps.map(([exerciseId, stepKg]) => (
          <ListRow
            key={exerciseId}
            title={catalogue.get(exerciseId)?.name ?? 'Another exercise'}
            value={formatWeight(stepKg, profile.weight_unit)}
            onPress={() => openSheet(exerciseId)}
          />
        ))}
      </ListGroup>
      {selectedId && (
        <LoadStepSheet
          exerciseId={selectedId}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
