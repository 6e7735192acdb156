import { useState } from 'react';

import { useCatalogue } from '@/api/exercises';
import type { ImportPreviewResponse } from '@/api/generated';
import { Button, ConfirmDialog, EmptyState, ListGroup, ListRow } from '@/components/ui';
import { formatCount } from '@/utils/formatCount';

import { findDumbbellExample } from './matches';
import { DUMBBELL_WEIGHT_LABELS, SOURCE_LABELS } from './importText';
import { ImportTotals } from './ImportTotals';
import { StepScreen } from './StepScreen';
import type { Draft, DraftStep } from './useImportFlow';

interface PreviewStepProps {
  draft: Draft;
  error: string | undefined;
  onOpenStep: (step: DraftStep) => void;
  onImport: () => void;
  onBack: () => void;
}

export function PreviewStep({ draft, error, onOpenStep, onImport, onBack }: PreviewStepProps) {
  const { preview, choices, dumbbellWeight } = draft;
  const dumbbellExample = findDumbbellExample(draft, useCatalogue());
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const unknownCount = preview.names.filter(
    (name) => name.exercise_id === null && !choices.has(name.name),
  ).length;

  function renderFooter() {
    if (preview.set_count === 0) return <Button label="Choose another file" onPress={onBack} />;
    if (unknownCount === 0) {
      return (
        <Button label={`Import ${formatCount(preview.set_count, 'set')}`} onPress={onImport} />
      );
    }
    return (
      <Button
        label={`Match ${formatCount(unknownCount, 'exercise')}`}
        trailingIcon="arrow-forward"
        onPress={() => onOpenStep('matching')}
      />
    );
  }

  return (
    <StepScreen
      title={`From ${SOURCE_LABELS[preview.source]}`}
      subtitle={draft.document.name}
      error={error}
      footer={renderFooter()}
      onBack={choices.size > 0 ? () => setIsConfirmingExit(true) : onBack}
    >
      {preview.set_count > 0 ? (
        <ImportTotals totals={preview} />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title="Nothing new here"
          message="Every set we can read in this file is already in your history."
        />
      )}
      {(preview.names.length > 0 || preview.unit_example) && (
        <ListGroup>
          {preview.names.length > 0 && (
            <ListRow
              icon="barbell-outline"
              title={formatCount(preview.names.length, 'exercise')}
              subtitle={
                unknownCount > 0
                  ? `${preview.names.length - unknownCount} matched, ${unknownCount} to check`
                  : 'All matched'
              }
              onPress={() => onOpenStep('matching')}
            />
          )}
          {preview.unit_example && (
            <ListRow
              icon="scale-outline"
              title="Unit"
              value={draft.unit}
              onPress={() => onOpenStep('unit')}
            />
          )}
          {dumbbellExample && (
            <ListRow
              icon="hand-left-outline"
              title="Dumbbells"
              value={dumbbellWeight ? DUMBBELL_WEIGHT_LABELS[dumbbellWeight] : 'Choose'}
              onPress={() => onOpenStep('dumbbells')}
            />
          )}
        </ListGroup>
      )}
      <LeftOutGroup preview={preview} onOpenRejectedRows={() => onOpenStep('rejectedRows')} />
      <ConfirmDialog
        visible={isConfirmingExit}
        destructive
        title="Leave this import?"
        message="Nothing has been imported, and your matches will be lost."
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={onBack}
        onCancel={() => setIsConfirmingExit(false)}
      />
    </StepScreen>
  );
}

interface LeftOutGroupProps {
  preview: ImportPreviewResponse;
  onOpenRejectedRows: () => void;
}

function LeftOutGroup({ preview, onOpenRejectedRows }: LeftOutGroupProps) {
  const rows = [
    {
      count: preview.rejected_count,
      noun: 'rejected row',
      icon: 'alert-circle-outline' as const,
      subtitle: 'See each line and why',
      onPress: onOpenRejectedRows,
    },
    {
      count: preview.duplicate_count,
      noun: 'duplicate',
      icon: 'copy-outline' as const,
      subtitle: 'Already in your history',
    },
    {
      count: preview.distance_row_count,
      noun: 'distance row',
      icon: 'walk-outline' as const,
      subtitle: 'Runs, rides and carries have no reps',
    },
    {
      count: preview.empty_row_count,
      noun: 'empty set',
      icon: 'remove-circle-outline' as const,
      subtitle: 'No reps and no time',
    },
  ].filter(({ count }) => count > 0);

  if (rows.length === 0) return null;
  return (
    <ListGroup title="Left out">
      {rows.map(({ count, noun, ...row }) => (
        <ListRow key={noun} title={formatCount(count, noun)} {...row} />
      ))}
    </ListGroup>
  );
}
