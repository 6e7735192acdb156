import type { MessageResponse } from '@/api/generated';
import { ConnectedProposalCard } from '@/components/proposals/ConnectedProposalCard';

import { Bubble } from './Bubble';
import { UpkeepReportCard } from './UpkeepReportCard';

/** A message of any kind can carry a proposal, as the prompt about a stall does. */
export function MessageCard({ message }: { message: MessageResponse }) {
  return (
    <>
      <Bubble author={message.role} text={message.body} />
      {message.upkeep_report && <UpkeepReportCard report={message.upkeep_report} />}
      {message.proposal && <ConnectedProposalCard proposal={message.proposal} />}
    </>
  );
}
