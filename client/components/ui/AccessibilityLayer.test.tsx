import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { OpenSheetsProvider, useRegisterSheet } from '@/context/OpenSheetsContext';
import { renderWithProviders } from '@/test/renderWithProviders';

import { AccessibilityLayer } from './AccessibilityLayer';
import { Sheet } from './Sheet';
import { Text } from './Text';

function TodayScreen({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <>
      <Text>Today</Text>
      <Sheet visible={isSheetOpen} onClose={() => {}} title="Swap">
        {null}
      </Sheet>
    </>
  );
}

/** Unlike `Sheet` under Jest, it is not rendered inside the layer of the screens. */
function SheetLayer({ sheetId }: { sheetId: string }) {
  const registerSheet = useRegisterSheet();
  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);
  return (
    <AccessibilityLayer sheetId={sheetId}>
      <Text>{sheetId}</Text>
    </AccessibilityLayer>
  );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});
afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the screen from TalkBack', async () => {
  await renderWithProviders(<TodayScreen isSheetOpen={false} />);

  await screen.rerender(<TodayScreen isSheetOpen />);

  expect(screen.queryByText('Today')).not.toBeOnTheScreen();
});

test('closing the sheet exposes the screen again', async () => {
  await renderWithProviders(<TodayScreen isSheetOpen />);

  await screen.rerender(<TodayScreen isSheetOpen={false} />);

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('only the top one of two sheets is exposed', async () => {
  await renderWithProviders(
    <OpenSheetsProvider>
      <SheetLayer sheetId="lower" />
      <SheetLayer sheetId="upper" />
    </OpenSheetsProvider>,
  );

  expect(screen.queryByText('lower')).not.toBeOnTheScreen();
  expect(screen.getByText('upper')).toBeOnTheScreen();
});
