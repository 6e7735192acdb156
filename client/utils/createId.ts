import uuid from 'react-native-uuid';

/** Returns a random UUID. */
export function createId(): string {
  return uuid.v4();
}
