import { SampleBadge } from '@/components/photos/SampleBadge';
import { UploadBadge } from '@/components/photos/UploadBadge';
import { Badge } from '@/components/ui';

import type { PhotoEstimate } from './usePhotoEstimate';

export function EstimateBadge({ estimate }: { estimate: PhotoEstimate }) {
  if ('isSample' in estimate && estimate.isSample) {
    return <SampleBadge />;
  }
  if (estimate.status === 'recognised') {
    return <Badge tone="accent" icon="sparkles" label="Estimate" />;
  }
  return estimate.status === 'offline' && <UploadBadge status="offline" />;
}
