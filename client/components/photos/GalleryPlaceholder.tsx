import type { ComponentProps } from 'react';

import { getErrorMessage } from '@/api/errors';
import { EmptyState, ErrorState } from '@/components/ui';

import { TileSkeleton } from './TileSkeleton';
import type { Gallery } from './useGallery';

interface GalleryPlaceholderProps extends Omit<ComponentProps<typeof EmptyState>, 'icon'> {
  query: Gallery['query'];
}

/** For a screen whose photos are not there: loading, failed, or else the empty state. */
export function GalleryPlaceholder({ query, ...emptyStateProps }: GalleryPlaceholderProps) {
  if (query.data) return <EmptyState icon="images-outline" {...emptyStateProps} />;
  if (!query.error) return <TileSkeleton rowCount={2} />;
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      retrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}
