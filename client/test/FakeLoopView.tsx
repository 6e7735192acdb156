import { View } from 'react-native';

import type { LoopViewProps } from '@/adapters/loopView';

/** Exposes its props to the test, which calls `onFirstFrame` in place of the decoder. */
export function FakeLoopView(props: LoopViewProps) {
  return <View testID="loop" {...props} />;
}
