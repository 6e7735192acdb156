import type { OnboardingRequest } from '@/api/generated';
import { Banner } from '@/components/ui';
import { isAdultOn } from '@/hooks/useIsAdult';
import { useToday } from '@/hooks/useToday';

import { ImportOffer } from './ImportOffer';
import { WeekPreview } from './WeekPreview';

/** The import is offered first only to a user who is likely to have a history. */
export function FirstWeek({ request }: { request: OnboardingRequest }) {
  const isAdult = isAdultOn(useToday(), request.birth_year);
  const isNewToLifting = request.experience === 'new';
  const importOffer = <ImportOffer unit={request.weight_unit} />;

  return (
    <>
      {!isNewToLifting && importOffer}
      <WeekPreview request={request} />
      {isNewToLifting && importOffer}
      {isAdult && (
        <Banner
          tone="neutral"
          icon="medical-outline"
          message="Taking a GLP-1 medication? Tell your coach, or turn on GLP-1 mode in Settings, to keep your muscle."
        />
      )}
    </>
  );
}
