import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSessionStore } from '@/session/hooks';
import type { ActiveSession } from '@/session/types';
import { formatCount } from '@/utils/formatCount';

type EndAction = 'finish' | 'discard';

function getDialogText(action: EndAction, session: ActiveSession) {
  if (action === 'discard') {
    return {
      title: 'Discard this session?',
      message: session.lastLoggedSet
        ? `Everything you’ve logged in it will be deleted. ${session.name} stays in your plan.`
        : `You haven’t logged a set yet. ${session.name} stays in your plan for when you’re ready.`,
      confirmLabel: 'Discard session',
    };
  }
  const remainingSets = formatCount(session.totalSetCount - session.loggedSetCount, 'set');
  return {
    title: 'Finish now?',
    message: `You have ${remainingSets} to go. Everything you’ve logged counts, and the sets you leave won’t lower your targets.`,
    confirmLabel: 'Finish session',
  };
}

/** Finishes or discards the running session, asking first where needed. Render `dialog`. */
export function useEndSession(onDiscarded: () => void) {
  const store = useSessionStore();
  const showError = useErrorToast();
  const [request, setRequest] = useState<{ action: EndAction; session: ActiveSession } | null>(
    null,
  );

  async function endSession(action: EndAction) {
    setRequest(null);
    try {
      await (action === 'finish' ? store.finishSession() : store.discardSession());
      if (action === 'discard') onDiscarded();
    } catch (error) {
      showError(error);
    }
  }

  function requestDiscard() {
    const { session } = store.getState();
    if (session) setRequest({ action: 'discard', session });
  }

  function requestFinish() {
    const { session } = store.getState();
    if (!session?.lastLoggedSet) requestDiscard();
    else if (session.loggedSetCount === session.totalSetCount) void endSession('finish');
    else setRequest({ action: 'finish', session });
  }

  const dialog = request && (
    <ConfirmDialog
      visible
      {...getDialogText(request.action, request.session)}
      cancelLabel="Keep training"
      destructive={request.action === 'discard'}
      onConfirm={() => void endSession(request.action)}
      onCancel={() => setRequest(null)}
    />
  );

  return { requestFinish, requestDiscard, dialog };
}
