import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { ServicesProvider } from '@/context/ServicesContext';
import type { Services } from '@/services';

const routes = require.context('./app', true, /\.tsx$/);

/** Returns the root component of the app, bound to the `services` of one entry point. */
export function createAppRoot(services: Services): ComponentType {
  return function AppRoot() {
    return (
      <ServicesProvider value={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  };
}
