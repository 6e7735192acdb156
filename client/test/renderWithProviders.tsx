import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { ServicesProvider } from '@/context/ServicesContext';
import { UiProviders } from '@/context/UiProviders';
import { createServices, type Services } from '@/services';

import { createFakeAdapters } from './fakeAdapters';

export function renderWithProviders(
  element: ReactElement,
  services: Services = createServices(createFakeAdapters()),
) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider value={services}>
        <UiProviders>{children}</UiProviders>
      </ServicesProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
