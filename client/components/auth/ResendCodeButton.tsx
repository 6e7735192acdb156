import { useEffect, useState } from 'react';

import { useRequestCodeMutation } from '@/api/signIn';
import { Button, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
  onError: (error: Error) => void;
}

const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ email, onSent, onError }: ResendCodeButtonProps) {
  const { clock } = useServices();
  const requestCode = useRequestCodeMutation();
  const [nowMs, setNowMs] = useState(() => clock.now().getTime());
  // A deadline, unlike a counter, stays right while the user is in their mail app.
  const [deadlineMs, setDeadlineMs] = useState(nowMs + RESEND_DELAY_MS);
  const remainingSeconds = Math.ceil((deadlineMs - nowMs) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNowMs(clock.now().getTime()), 1000);
    return () => clearInterval(interval);
  }, [clock, isWaiting]);

  function handleSent() {
    const sentAtMs = clock.now().getTime();
    setNowMs(sentAtMs);
    setDeadlineMs(sentAtMs + RESEND_DELAY_MS);
    onSent();
  }

  if (isWaiting) {
    return (
      <Text variant="caption" color="muted" tabular className="min-h-11 py-3 text-center">
        You can ask for a new code in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="secondary"
      size="small"
      icon="refresh"
      loading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSent, onError })}
    />
  );
}
