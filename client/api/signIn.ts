import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

export function useRequestCodeMutation() {
  const { auth } = useServices();
  return useMutation({ mutationFn: (email: string) => auth.requestCode(email) });
}

export function useSignInMutation(email: string) {
  const { auth } = useServices();
  return useMutation({ mutationFn: (code: string) => auth.signInWithCode(email, code) });
}
