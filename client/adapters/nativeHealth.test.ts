import { Platform } from 'react-native';

import { createNativeHealth } from './nativeHealth';

function mockImport(platform: string, exports: object) {
  if (Platform.OS !== platform)
    throw new Error(`An ${platform} library was imported on ${Platform.OS}.`);
  return exports;
}

jest.mock('./healthKit', () => mockImport('ios', { healthKit: { name: 'ios' } }));
jest.mock('./healthConnect', () => mockImport('android', { healthConnect: { name: 'android' } }));

it('imports only the adapter of its platform', () => {
  expect(createNativeHealth().name).toBe(Platform.OS);
});
