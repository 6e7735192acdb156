import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { AccountProvider } from '@/context/AccountContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { UiProviders } from '@/context/UiProviders';
import { createServices, type Services } from '@/services';

import { createFakeAdapters } from './fakeAdapters';

/** Returns the `wrapper` option for `render` and `renderHook`. */
export function createProviders(services: Services) {
  return function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider value={services}>
        <AccountProvider>
          <UiProviders>{children}</UiProviders>
        </AccountProvider>
      </ServicesProvider>
    );
  };
}

export async function renderWithProviders(
  element: ReactElement,
  services: Services = createServices(createFakeAdapters()),
) {
  await services.auth.restore();
  return render(element, { wrapper: createProviders(services) });
}
