import { useState } from 'react';

import type { CardioSessionResponse } from '@/api/generated';
import { useCardioWrite } from '@/cardio/hooks';
import { CardioRow } from '@/components/cardio/CardioRow';
import { formatCardioTotals } from '@/components/cardio/cardioText';
import { DateTile } from '@/components/plan/DateTile';
import { Card, ConfirmDialog, IconButton } from '@/components/ui';
import { CARDIO_LABELS } from '@/constants/labels';
import { useAccount } from '@/context/AccountContext';
import { formatLongDate, formatMinutes } from '@/utils/dates';

import { UnsyncedLabel } from './UnsyncedLabel';

export function CardioSessionCard({ session }: { session: CardioSessionResponse }) {
  const { outbox } = useAccount();
  const { runWrite } = useCardioWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteSession() {
    setIsConfirming(false);
    runWrite(() => outbox.deleteCardioSession(session));
  }

  return (
    <Card padded={false} className="mb-3 gap-2 p-3">
      <CardioRow
        type={session.type}
        title={CARDIO_LABELS[session.type]}
        detail={formatCardioTotals(session)}
        leading={<DateTile date={session.date} />}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Delete ${session.type} of ${formatLongDate(session.date)}`}
            variant="ghost"
            color="muted"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <UnsyncedLabel sessionId={session.id} />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={`Delete this ${session.type}?`}
        message={`${formatMinutes(session.minutes)} on ${formatLongDate(session.date)} will leave your history.`}
        confirmLabel="Delete"
        onConfirm={deleteSession}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
