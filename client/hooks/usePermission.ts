import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

/** `state` is undefined until it is read. `request` resolves to the state after the prompt. */
export function usePermission(capability: 'camera' | 'notifications' | 'speechRecognition') {
  const source = useServices()[capability];
  const queryClient = useQueryClient();
  const queryKey = ['permission', capability];

  // It is always stale, so that returning from the system's settings reads it again.
  const { data: state } = useQuery({
    queryKey,
    queryFn: () => source.getPermission(),
    staleTime: 0,
  });
  const { mutateAsync: request } = useMutation({
    mutationFn: () => source.requestPermission(),
    onSuccess: (newState) => queryClient.setQueryData(queryKey, newState),
  });

  return { state, request };
}
