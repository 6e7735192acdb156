import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  title?: string;
  /** Says what happened. */
  message: string;
  icon?: IconName;
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  icon = 'cloud-offline-outline',
  onRetry,
  retrying,
}: ErrorStateProps) {
  return (
    <EmptyState
      tone="warning"
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry, loading: retrying }}
    />
  );
}
