import { useMutation, useQuery } from '@tanstack/react-query';
import type { AxiosProgressEvent } from 'axios';

import type { PickedDocument } from '@/adapters/documentPicker';
import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';

import { MULTIPART_OPTIONS } from './formData';
import {
  createImport,
  listImports,
  previewImport,
  undoImport,
  type DumbbellWeight,
  type ImportResponse,
  type WeightUnit,
} from './generated';
import { queryKeys } from './queryKeys';

/** Catalogue exercise ids by the name in the file. Null keeps the name as an own exercise. */
export type Choices = ReadonlyMap<string, string | null>;

export interface Upload {
  document: PickedDocument;
  unit: WeightUnit;
  /** Receives the fraction of the file that has been sent. */
  onProgress: (fraction: number) => void;
}

interface ImportUpload extends Upload {
  choices: Choices;
  dumbbellWeight: DumbbellWeight | null;
}

const UPLOAD_TIMEOUT_MS = 5 * 60_000;
const UNDO_TIMEOUT_MS = 60_000;

function createUploadOptions({ apiClient }: Account, { document, unit, onProgress }: Upload) {
  return {
    ...MULTIPART_OPTIONS,
    client: apiClient,
    // React Native's FormData takes a file as an object with a URI, which the DOM types lack.
    body: { file: document.formPart as Blob, unit },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress(progress),
  };
}

/** History feeds the plan, the charts and the onboarding preview, so every query refetches. */
async function refetchAfterHistoryChange({ queryClient }: Account): Promise<void> {
  await queryClient.invalidateQueries();
}

export function useImportsQuery() {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: queryKeys.imports,
    queryFn: async () => (await listImports({ client: apiClient })).data,
  });
}

export function usePreviewImportMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: async (upload: Upload) =>
      (await previewImport(createUploadOptions(account, upload))).data,
  });
}

export function useCreateImportMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: async ({ choices, dumbbellWeight, ...upload }: ImportUpload) => {
      const options = createUploadOptions(account, upload);
      const body = {
        ...options.body,
        choices: JSON.stringify(Object.fromEntries(choices)),
        ...(dumbbellWeight && { dumbbell_weight: dumbbellWeight }),
      };
      return (await createImport({ ...options, body })).data;
    },
    // An import can also succeed while its response is lost.
    onSettled: () => void refetchAfterHistoryChange(account),
  });
}

export function useUndoImportMutation() {
  const account = useAccount();
  return useMutation({
    mutationFn: (importId: string) =>
      undoImport({
        client: account.apiClient,
        path: { import_id: importId },
        timeout: UNDO_TIMEOUT_MS,
      }),
    onSuccess: (_response, importId) => {
      account.queryClient.setQueryData<ImportResponse[]>(queryKeys.imports, (imports) =>
        imports?.filter(({ id }) => id !== importId),
      );
      void refetchAfterHistoryChange(account);
    },
  });
}
