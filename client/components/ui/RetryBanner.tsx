import { Banner } from './Banner';

interface RetryBannerProps {
  title?: string;
  /** Says what happened. */
  message: string;
  onRetry: () => void;
}

/** Reports that one part of a screen failed to load. `ErrorState` does so for a whole screen. */
export function RetryBanner({ onRetry, ...props }: RetryBannerProps) {
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      action={{ label: 'Retry', onPress: onRetry }}
      {...props}
    />
  );
}
