import { Platform, View, type ViewProps } from 'react-native';

import { useTopSheetId } from '@/context/OpenSheetsContext';

interface AccessibilityLayerProps extends ViewProps {
  /** The sheet whose content this is, or null for the screens below every sheet. */
  sheetId: string | null;
}

/** Hides its children from TalkBack while a sheet covers them. Android has no modal view prop. */
export function AccessibilityLayer({ sheetId, ...props }: AccessibilityLayerProps) {
  const topSheetId = useTopSheetId();
  const isHidden = Platform.OS === 'android' && topSheetId !== null && topSheetId !== sheetId;

  return (
    <View
      // Otherwise the view exists only while hidden, and each change reattaches its native children.
      collapsable={false}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}
