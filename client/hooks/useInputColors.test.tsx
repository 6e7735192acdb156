import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TextField } from '@/components/ui';
import { THEME_COLORS } from '@/constants/colors';
import { renderWithProviders } from '@/test/renderWithProviders';

const { accent } = THEME_COLORS.light;

afterEach(() => jest.restoreAllMocks());

test('Android gets a translucent selection and an opaque cursor', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await renderWithProviders(<TextField label="Name" />);

  expect(screen.getByLabelText('Name').props).toMatchObject({
    selectionColor: `${accent}4D`,
    cursorColor: accent,
  });
});

test('iOS gets an opaque selection color, which is also its cursor color', async () => {
  await renderWithProviders(<TextField label="Name" />);

  expect(screen.getByLabelText('Name')).toHaveProp('selectionColor', accent);
});
