import { View } from 'react-native';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

interface SheetActionsProps {
  saveLabel: string;
  loading: boolean;
  error?: string;
  onSave: () => void;
  /** Omit for a record that has not been saved yet. */
  deleteAction?: { label: string; onPress: () => void };
}

/** The last row of a sheet that edits one record. */
export function SheetActions(props: SheetActionsProps) {
  const { saveLabel, loading, error, onSave, deleteAction } = props;

  return (
    <>
      <FieldError message={error} />
      <View className="flex-row items-center gap-2">
        {deleteAction && (
          <IconButton
            {...deleteAction}
            icon="trash-outline"
            shape="square"
            color="danger"
            disabled={loading}
            className="min-h-[52px] min-w-[52px]"
          />
        )}
        <Button label={saveLabel} className="flex-1" loading={loading} onPress={onSave} />
      </View>
    </>
  );
}
