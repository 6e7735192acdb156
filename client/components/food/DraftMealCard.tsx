import type { MealResponse } from '@/api/generated';

import { DraftCardFrame } from './DraftCardFrame';
import { MealSummary } from './MealSummary';
import { PhotoDraftCard } from './photo/PhotoDraftCard';
import { isPhotoDraft } from './photo/usePhotoEstimate';

export function DraftMealCard({ meal }: { meal: MealResponse }) {
  if (isPhotoDraft(meal)) return <PhotoDraftCard meal={meal} />;
  return (
    <DraftCardFrame meal={meal}>
      <MealSummary meal={meal} />
    </DraftCardFrame>
  );
}
