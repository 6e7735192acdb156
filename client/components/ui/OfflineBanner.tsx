import { Banner } from './Banner';

interface OfflineBannerProps {
  title?: string;
  /** Says what still works, or what needs a connection. */
  message: string;
}

export function OfflineBanner(props: OfflineBannerProps) {
  return <Banner tone="neutral" icon="cloud-offline-outline" {...props} />;
}
