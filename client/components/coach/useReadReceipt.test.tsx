import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createMessage, createThread } from '@/test/coachFactories';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { useReadReceipt } from './useReadReceipt';

const MESSAGE = createMessage();

function VisibleThread({ unreadCount }: { unreadCount: number }) {
  useReadReceipt(createThread({ messages: [MESSAGE], unread_count: unreadCount }).pages[0], true);
  return null;
}

it('announces a message once when a refetch reports it unread again', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { services } = await createSignedInServices();
  await renderWithProviders(<VisibleThread unreadCount={1} />, services);

  await screen.rerender(<VisibleThread unreadCount={0} />);
  await screen.rerender(<VisibleThread unreadCount={1} />);

  expect(announce).toHaveBeenCalledTimes(1);
});
