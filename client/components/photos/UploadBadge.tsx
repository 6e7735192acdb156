import { Badge, type IconName, type Tone } from '@/components/ui';
import type { UploadStatus } from '@/media/hooks';

const BADGES: Record<UploadStatus, { label: string; icon: IconName; tone: Tone }> = {
  offline: { label: 'Offline', icon: 'cloud-offline-outline', tone: 'info' },
  uploading: { label: 'Sending', icon: 'cloud-upload-outline', tone: 'info' },
  refused: { label: 'Not saved', icon: 'alert-circle', tone: 'warning' },
};

interface UploadBadgeProps {
  status: UploadStatus | null;
  className?: string;
}

export function UploadBadge({ status, className }: UploadBadgeProps) {
  return status && <Badge {...BADGES[status]} className={className} />;
}
