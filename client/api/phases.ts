import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';

import {
  endPhase,
  getPhases,
  previewPhase,
  startPhase,
  type PhasesResponse,
  type SetupRequest,
  type StartPhaseRequest,
} from './generated';
import { queryKeys } from './queryKeys';
import { refetchAfterPlanChange } from './refetchAfterPlanChange';

export function usePhasesQuery() {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: queryKeys.phases,
    queryFn: async () => (await getPhases({ client: apiClient })).data,
  });
}

export function usePhaseSetupQuery(body: SetupRequest) {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.phaseSetup, body],
    queryFn: async () => (await previewPhase({ client: apiClient, body })).data,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useStartPhaseMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: async (body: StartPhaseRequest) =>
      (await startPhase({ client: account.apiClient, body })).data,
    onSuccess: (phases) => applyPhaseChange(account, phases),
  });
}

export function useEndPhaseMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: async (phaseId: string) =>
      (await endPhase({ client: account.apiClient, path: { phase_id: phaseId } })).data,
    onSuccess: (phases) => applyPhaseChange(account, phases),
  });
}

/** The change is saved by now, so a failed refetch must not fail the mutation. */
async function applyPhaseChange(account: Account, phases: PhasesResponse): Promise<void> {
  const { queryClient } = account;
  await Promise.allSettled([
    queryClient.refetchQueries({ queryKey: queryKeys.nutritionTargets }),
    refetchAfterPlanChange(account),
  ]);
  queryClient.setQueryData(queryKeys.phases, phases);
}
