import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  // The library's mock lacks this enum.
  SCROLLABLE_STATUS: { LOCKED: 0, UNLOCKED: 1 },
  BottomSheetModal: jest.requireActual('./FakeBottomSheetModal').FakeBottomSheetModal,
}));
// Icons otherwise load their font after the first render, outside `act`.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

setUpTests();
// The default of one second can expire during a debounce and a first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
