import { useState } from 'react';

import type { PickedDocument } from '@/adapters/documentPicker';
import { getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import type {
  DumbbellWeight,
  ImportPreviewResponse,
  ImportResultResponse,
  WeightUnit,
} from '@/api/generated';
import { useCreateImportMutation, usePreviewImportMutation, type Choices } from '@/api/imports';
import { useServices } from '@/context/ServicesContext';

import { findDumbbellExample } from './matches';

const MAX_FILE_MEGABYTES = 25;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const OVERSIZED_MESSAGE = `This file is over the ${MAX_FILE_MEGABYTES} MB limit. A workout export is usually under 2 MB, so check that it’s the right file.`;
const PICKER_MESSAGE = 'Your phone couldn’t open that file. Save it to your files and try again.';

/** A file that the server has read with `unit` for the weights that state none. */
export interface Draft {
  document: PickedDocument;
  unit: WeightUnit;
  /** False while `unit` is only the default. */
  isUnitAnswered: boolean;
  preview: ImportPreviewResponse;
  choices: Choices;
  /** Null until the user has answered, now or in an earlier import. */
  dumbbellWeight: DumbbellWeight | null;
}

export type DraftStep = 'unit' | 'dumbbells' | 'preview' | 'rejectedRows' | 'matching';

type FlowState =
  | { step: 'start' }
  | { step: DraftStep; draft: Draft }
  | { step: 'summary'; result: ImportResultResponse };

/** The steps of an import. After a failure the step stays as it was, with `error`. */
export function useImportFlow(defaultUnit: WeightUnit) {
  const { documentPicker, haptics } = useServices();
  const catalogue = useCatalogue();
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

  function needsDumbbellAnswer(draft: Draft): boolean {
    return draft.dumbbellWeight === null && findDumbbellExample(draft, catalogue) !== undefined;
  }

  function openPreview(draft: Draft) {
    openStep({ step: needsDumbbellAnswer(draft) ? 'dumbbells' : 'preview', draft });
  }

  /** `previousDraft` is given when the user has answered with another unit. */
  function readFile(document: PickedDocument, unit: WeightUnit, previousDraft?: Draft) {
    setProgress(0);
    previewMutation.mutate(
      { document, unit, onProgress: setProgress },
      {
        onSuccess: (preview) => {
          const answers = previousDraft ?? {
            choices: new Map(),
            dumbbellWeight: preview.dumbbell_weight,
          };
          const isUnitAnswered = previousDraft !== undefined;
          const draft = { ...answers, document, unit, isUnitAnswered, preview };
          if (preview.unit_example && !isUnitAnswered) openStep({ step: 'unit', draft });
          else openPreview(draft);
        },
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
    if (unit === draft.unit) openPreview({ ...draft, isUnitAnswered: true });
    else readFile(draft.document, unit, draft);
  }

  function importFile(draft: Draft) {
    // A match that the user chose can be the file's first two-dumbbell lift.
    if (needsDumbbellAnswer(draft)) return openStep({ step: 'dumbbells', draft });
    const { document, unit, choices, dumbbellWeight } = draft;
    setProgress(0);
    importMutation.mutate(
      { document, unit, choices, dumbbellWeight, onProgress: setProgress },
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
