import type { ReactNode } from 'react';

import type { MessageKind, MessageResponse } from '@/api/generated';
import { ConnectedProposalCard } from '@/components/proposals/ConnectedProposalCard';

import { Bubble } from './Bubble';

type CardRenderer = (message: MessageResponse) => ReactNode;

/** The kinds that have a card of their own in place of the text bubble. */
const CARD_RENDERERS: Partial<Record<MessageKind, CardRenderer>> = {};

/** A message of any kind can carry a proposal, as the prompt about a stall does. */
export function MessageCard({ message }: { message: MessageResponse }) {
  const renderCard = CARD_RENDERERS[message.kind];
  return (
    <>
      {renderCard ? renderCard(message) : <Bubble author={message.role} text={message.body} />}
      {message.proposal && <ConnectedProposalCard proposal={message.proposal} />}
    </>
  );
}
