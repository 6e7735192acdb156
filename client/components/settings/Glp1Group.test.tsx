import { screen } from '@testing-library/react-native';

import { createProfile } from '@/test/factories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { Glp1Group } from './Glp1Group';

it.each([
  [17, false],
  [18, true],
])('offers GLP-1 mode at age %i: %s', async (age, isOffered) => {
  const profile = createProfile({ birth_year: 2027 - age });
  const { services } = await createSignedInServices({ profile });

  await renderWithProviders(<Glp1Group profile={profile} />, services);

  expect(screen.queryByText('GLP-1 mode') !== null).toBe(isOffered);
});
