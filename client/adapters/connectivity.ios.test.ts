import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { createNativeConnectivity } from './connectivity';

afterEach(() => jest.restoreAllMocks());

it('reports a connection without sending a request', async () => {
  // iOS reports no `isInternetReachable`, so by default the library finds it with a request.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 } as Response);
  const listener = jest.fn();

  const unsubscribe = createNativeConnectivity().subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
  unsubscribe();

  expect(fetchSpy).not.toHaveBeenCalled();
});
