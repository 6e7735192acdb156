import { useState } from 'react';

import type { PickedDocument } from '@/adapters/documentPicker';
import { getErrorMessage } from '@/api/errors';
import type { ImportPreviewResponse, ImportResultResponse, WeightUnit } from '@/api/generated';
import { useCreateImportMutation, usePreviewImportMutation, type Choices } from '@/api/imports';
import { useServices } from '@/context/ServicesContext';

const MAX_FILE_MEGABYTES = 25;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const OVERSIZED_MESSAGE = `This file is over the ${MAX_FILE_MEGABYTES} MB limit. A workout export is usually under 2 MB, so check that it’s the right file.`;
const PICKER_MESSAGE = 'Your phone couldn’t open that file. Save it to your files and try again.';

/** A file that the server has read with `unit` for the weights that state none. */
export interface Draft {
  document: PickedDocument;
  unit: WeightUnit;
  preview: ImportPreviewResponse;
  choices: Choices;
}

export type DraftStep = 'unit' | 'preview' | 'rejectedRows' | 'matching';

type FlowState =
  | { step: 'start' }
  | { step: DraftStep; draft: Draft }
  | { step: 'summary'; result: ImportResultResponse };

/** The steps of an import. After a failure the step stays as it was, with `error`. */
export function useImportFlow(defaultUnit: WeightUnit) {
  const { documentPicker, haptics } = useServices();
  const previewMutation = usePreviewImportMutation();
  const importMutation = useCreateImportMutation();
  const [state, setState] = useState<FlowState>({ step: 'start' });
  const [error, setError] = useState<string>();
  const [progress, setProgress] = useState(0);

  function openStep(nextState: FlowState) {
    setError(undefined);
    setState(nextState);
  }

  function showError(cause: unknown) {
    setError(getErrorMessage(cause));
  }

  /** `previousDraft` is given when the user has answered with another unit. */
  function readFile(document: PickedDocument, unit: WeightUnit, previousDraft?: Draft) {
    setProgress(0);
    previewMutation.mutate(
      { document, unit, onProgress: setProgress },
      {
        onSuccess: (preview) =>
          openStep({
            step: preview.unit_example && !previousDraft ? 'unit' : 'preview',
            draft: { document, unit, preview, choices: previousDraft?.choices ?? new Map() },
          }),
        onError: showError,
      },
    );
  }

  async function pickFile() {
    const document = await documentPicker.pickDocument().catch(() => setError(PICKER_MESSAGE));
    if (!document) return;
    if ((document.sizeBytes ?? 0) > MAX_FILE_BYTES) setError(OVERSIZED_MESSAGE);
    else readFile(document, defaultUnit);
  }

  function answerUnit(draft: Draft, unit: WeightUnit) {
    if (unit === draft.unit) openStep({ step: 'preview', draft });
    else readFile(draft.document, unit, draft);
  }

  function importFile({ document, unit, choices }: Draft) {
    setProgress(0);
    importMutation.mutate(
      { document, unit, choices, onProgress: setProgress },
      {
        onSuccess: (result) => {
          haptics.play('success');
          openStep({ step: 'summary', result });
        },
        onError: showError,
      },
    );
  }

  const pendingMutation = [previewMutation, importMutation].find(({ isPending }) => isPending);
  const upload = pendingMutation?.variables && {
    fileName: pendingMutation.variables.document.name,
    isImporting: importMutation.isPending,
    progress,
  };

  return {
    state,
    error,
    /** The request in flight, if there is one. */
    upload,
    openStep,
    pickFile,
    answerUnit,
    importFile,
    cancelReading: previewMutation.reset,
  };
}
