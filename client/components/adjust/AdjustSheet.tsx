import { router } from 'expo-router';
import { useState } from 'react';

import type { LifeModeKind, ProposalResponse, SessionResponse } from '@/api/generated';
import { useReportInjuryMutation } from '@/api/memory';
import { formatWorkload } from '@/components/plan/sessionText';
import { ProposalReview } from '@/components/proposals/ProposalReview';
import { useApprovalToast } from '@/components/proposals/useApprovalToast';
import { Button, EmptyState, Sheet } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { AdjustChoice } from './adjustChoices';
import { AdjustOptions } from './AdjustOptions';
import { InjuryReview } from './InjuryReview';

interface AdjustStepsProps {
  session: SessionResponse;
  onClose: () => void;
}

export function AdjustSheet({ visible, ...props }: AdjustStepsProps & { visible: boolean }) {
  const { session, onClose } = props;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Adjust"
      subtitle={`${session.name} · ${formatWorkload(session)}`}
    >
      <AdjustSteps {...props} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so each opening starts at the options. */
function AdjustSteps({ session, onClose }: AdjustStepsProps) {
  const isOnline = useIsOnline();
  const showApprovalToast = useApprovalToast();
  const injuryReport = useReportInjuryMutation();
  const [adjustment, setAdjustment] = useState<AdjustChoice | null>(null);

  function handleApproved(confirmation: string, proposal: ProposalResponse) {
    showApprovalToast(confirmation, proposal);
    onClose();
  }

  function openLifeMode(mode: LifeModeKind) {
    onClose();
    router.push({ pathname: '/life-mode', params: { mode } });
  }

  if (adjustment) {
    return (
      <ProposalReview
        request={{
          scope: adjustment.scope ?? 'session',
          session_id: session.id,
          operations: [adjustment.operation],
        }}
        onApproved={(proposal) => handleApproved(adjustment.confirmation, proposal)}
        onDeclined={onClose}
        footer={
          <Button
            label="Choose something else"
            variant="ghost"
            size="medium"
            onPress={() => setAdjustment(null)}
          />
        }
      />
    );
  }
  if (!injuryReport.isIdle) {
    return (
      <InjuryReview
        change={injuryReport.data}
        error={injuryReport.error}
        onRetry={() => injuryReport.mutate(injuryReport.variables)}
        onApproved={(proposal) => handleApproved('Replacements are in', proposal)}
        onClose={onClose}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        tone="warning"
        icon="cloud-offline-outline"
        title="Adjusting needs a connection"
        message="You can still train. Skip any set or exercise you need to: it won’t lower your targets."
      />
    );
  }
  return (
    <AdjustOptions
      session={session}
      onSelectAdjustment={setAdjustment}
      onSelectBodyRegion={injuryReport.mutate}
      onSelectLifeMode={openLifeMode}
    />
  );
}
