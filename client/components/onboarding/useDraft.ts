import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import * as z from 'zod';

import { useAccount } from '@/context/AccountContext';
import { reportError } from '@/crashReports/reportError';
import { createStoredValue } from '@/storage/storedValue';

import { answersSchema } from './answers';

const draftSchema = z.object({ stepIndex: z.int().nonnegative(), answers: answersSchema });

export type Draft = z.infer<typeof draftSchema>;

/** The account's unfinished onboarding. A storage failure costs the draft and blocks nothing. */
export function useDraft() {
  const { storage } = useAccount();
  const storedDraft = useMemo(
    () => createStoredValue(storage, { key: 'onboarding-draft', version: 1, schema: draftSchema }),
    [storage],
  );
  const query = useQuery({
    queryKey: ['onboardingDraft'],
    queryFn: () => storedDraft.read(),
    gcTime: 0,
    staleTime: 'static',
    retry: false,
  });

  /** Null removes the draft. */
  const saveDraft = useCallback(
    (draft: Draft | null) => {
      const write = draft ? storedDraft.write(draft) : storedDraft.remove();
      write.catch((error) => reportError('Saving the onboarding draft failed', error));
    },
    [storedDraft],
  );

  return { isLoading: query.isPending, initialDraft: query.data ?? null, saveDraft };
}
