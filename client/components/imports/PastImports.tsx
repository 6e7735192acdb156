import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { ImportResponse } from '@/api/generated';
import { useImportsQuery } from '@/api/imports';
import { Button, ListGroup, ListRow, ListSkeleton, RetryBanner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import { formatDateRange, formatImportSize, SOURCE_LABELS } from './importText';
import { UndoImportDialog } from './UndoImportDialog';

export function PastImports() {
  const isOnline = useIsOnline();
  const { data: imports, error, refetch } = useImportsQuery();
  const [selectedImport, setSelectedImport] = useState<ImportResponse>();

  if (!imports) {
    if (!isOnline) return null;
    if (!error) return <ListSkeleton label="Loading past imports" rowCount={1} />;
    return (
      <RetryBanner
        title="Past imports didn’t load"
        message={getErrorMessage(error)}
        onRetry={() => void refetch()}
      />
    );
  }

  return (
    <>
      {imports.length > 0 && (
        <ListGroup title="Past imports">
          {imports.map((item) => (
            <ListRow
              key={item.id}
              title={item.file_name || SOURCE_LABELS[item.source]}
              subtitle={`${formatImportSize(item)}\n${formatDateRange(item)}`}
              trailing={
                <Button
                  label="Undo"
                  aria-label={`Undo ${item.file_name}`}
                  variant="secondary"
                  size="small"
                  disabled={!isOnline}
                  onPress={() => setSelectedImport(item)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {selectedImport && (
        <UndoImportDialog
          workoutImport={selectedImport}
          onUndone={() => setSelectedImport(undefined)}
          onCancel={() => setSelectedImport(undefined)}
        />
      )}
    </>
  );
}
