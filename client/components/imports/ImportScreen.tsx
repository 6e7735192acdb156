import type { WeightUnit } from '@/api/generated';

import { DumbbellStep } from './DumbbellStep';
import { MatchingStep } from './MatchingStep';
import { PreviewStep } from './PreviewStep';
import { RejectedRowsStep } from './RejectedRowsStep';
import { StartStep } from './StartStep';
import { SummaryStep } from './SummaryStep';
import { UnitStep } from './UnitStep';
import { UploadStep } from './UploadStep';
import { useImportFlow, type DraftStep } from './useImportFlow';

export function ImportScreen({ displayUnit }: { displayUnit: WeightUnit }) {
  const flow = useImportFlow(displayUnit);
  const { state, error, upload } = flow;
  const openStart = () => flow.openStep({ step: 'start' });

  if (upload) return <UploadStep {...upload} onCancel={flow.cancelReading} />;
  if (state.step === 'start') return <StartStep error={error} onPickFile={flow.pickFile} />;
  if (state.step === 'summary') {
    return <SummaryStep result={state.result} unit={displayUnit} onUndone={openStart} />;
  }

  const { draft } = state;
  const openDraftStep = (step: DraftStep) => flow.openStep({ step, draft });

  switch (state.step) {
    case 'unit':
      return (
        <UnitStep
          draft={draft}
          error={error}
          onAnswer={(unit) => flow.answerUnit(draft, unit)}
          onBack={draft.isUnitAnswered ? () => openDraftStep('preview') : openStart}
        />
      );
    case 'dumbbells':
      return (
        <DumbbellStep
          draft={draft}
          onAnswer={(dumbbellWeight) =>
            flow.openStep({ step: 'preview', draft: { ...draft, dumbbellWeight } })
          }
          onBack={() => openDraftStep('preview')}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          draft={draft}
          error={error}
          onOpenStep={openDraftStep}
          onImport={() => flow.importFile(draft)}
          onBack={openStart}
        />
      );
    case 'rejectedRows':
      return <RejectedRowsStep preview={draft.preview} onBack={() => openDraftStep('preview')} />;
    case 'matching':
      return (
        <MatchingStep
          draft={draft}
          error={error}
          onChange={(choices) => flow.openStep({ step: 'matching', draft: { ...draft, choices } })}
          onImport={() => flow.importFile(draft)}
          onBack={() => openDraftStep('preview')}
        />
      );
  }
}
