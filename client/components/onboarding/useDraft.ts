import { useMutation, useQuery } from '@tanstack/react-query';
import * as z from 'zod';

import { useAccount } from '@/context/AccountContext';
import { createStoredValue } from '@/storage/storedValue';

import { answersSchema } from './answers';

const draftSchema = z.object({ stepIndex: z.int().nonnegative(), answers: answersSchema });

export type Draft = z.infer<typeof draftSchema>;

/** The account's unfinished onboarding. A storage failure costs the draft and blocks nothing. */
export function useDraft() {
  const { storage } = useAccount();
  const storedDraft = createStoredValue(storage, {
    key: 'onboarding-draft',
    version: 1,
    schema: draftSchema,
  });
  const query = useQuery({
    queryKey: ['onboardingDraft'],
    queryFn: () => storedDraft.read(),
    gcTime: 0,
    staleTime: 'static',
    retry: false,
  });
  const { mutate: saveDraft } = useMutation({
    mutationFn: (draft: Draft | null) => (draft ? storedDraft.write(draft) : storedDraft.remove()),
    // Mutations that share a scope run in order.
    scope: { id: 'onboardingDraft' },
  });

  return { isLoading: query.isPending, initialDraft: query.data ?? null, saveDraft };
}
