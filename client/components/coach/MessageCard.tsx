import type { MessageResponse } from '@/api/generated';
import { ConnectedProposalCard } from '@/components/proposals/ConnectedProposalCard';

import { Bubble } from './Bubble';
import { MealCard } from './MealCard';
import { UpkeepReportCard } from './UpkeepReportCard';
import { WeighInCard } from './WeighInCard';

/** A message of any kind can carry a proposal, as the prompt about a stall does. */
export function MessageCard({ message }: { message: MessageResponse }) {
  return (
    <>
      <Bubble author={message.role} text={message.body} />
      {message.upkeep_report && <UpkeepReportCard report={message.upkeep_report} />}
      {message.proposal && <ConnectedProposalCard proposal={message.proposal} />}
      {message.meal_card && <MealCard card={message.meal_card} />}
      {message.weigh_in_card && <WeighInCard card={message.weigh_in_card} />}
    </>
  );
}
