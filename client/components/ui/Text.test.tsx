import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '@/test/renderWithProviders';

import { FontScaleLimit, Text } from './Text';

async function renderLabel(fontScale: number, limit = Infinity) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 360, height: 640, scale: 2, fontScale });
  await renderWithProviders(
    <FontScaleLimit value={limit}>
      <Text variant="label" maxFontSizeMultiplier={1.5}>
        Rest
      </Text>
    </FontScaleLimit>,
  );
  return screen.getByText('Rest');
}

afterEach(() => jest.restoreAllMocks());

test('the system scales the text up to its maximum font scale', async () => {
  const label = await renderLabel(1.3);

  expect(label).toHaveProp('allowFontScaling', true);
  expect(label).toHaveStyle({ fontSize: 12, lineHeight: 16 });
});

test('the maximum font scale limits both the font size and the line height', async () => {
  const label = await renderLabel(2);

  expect(label).toHaveProp('allowFontScaling', false);
  expect(label).toHaveStyle({ fontSize: 18, lineHeight: 24 });
});

test('a lower limit of an ancestor replaces the maximum font scale', async () => {
  const label = await renderLabel(2, 1.25);

  expect(label).toHaveStyle({ fontSize: 15, lineHeight: 20 });
});
