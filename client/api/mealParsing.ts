import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';

import type { Account } from '@/auth/account';
import { useAccount } from '@/context/AccountContext';
import { reportError } from '@/crashReports/reportError';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { isRefusal } from './errors';
import { parseMeal, type ParsedItemResponse } from './generated';
import { queryKeys } from './queryKeys';

export const MAX_MEAL_TEXT_LENGTH = 2000;

const DEBOUNCE_MS = 250;
// Save waits for this request, and after it falls back to a parse on sync.
const TIMEOUT_MS = 3000;
const RETRY_INTERVAL_MS = 2000;

/** The data is null if the server is unavailable. Unlike an error, it stays between keystrokes. */
function getParseQueryOptions({ apiClient }: Account, text: string) {
  return queryOptions({
    queryKey: [...queryKeys.foods, 'parse', text],
    async queryFn(): Promise<ParsedItemResponse[] | null> {
      if (!text) return [];
      try {
        return (await parseMeal({ client: apiClient, body: { text }, timeout: TIMEOUT_MS })).data
          .items;
      } catch (error) {
        if (isRefusal(error)) reportError('parseMeal was refused', error);
        return null;
      }
    },
    staleTime: 0,
  });
}

/** Parses `text` as it is typed. The previous items stay until the next ones arrive. */
export function useParsedItems(text: string) {
  const account = useAccount();
  const debouncedText = useDebouncedValue(text, text ? DEBOUNCE_MS : 0);
  const { data, isPlaceholderData } = useQuery({
    ...getParseQueryOptions(account, debouncedText),
    placeholderData: keepPreviousData,
    // Without this, one slow response would leave the text unparsed until the next keystroke.
    refetchInterval: ({ state }) => state.data === null && RETRY_INTERVAL_MS,
  });
  const isCurrent = !text || (text === debouncedText && data !== undefined && !isPlaceholderData);
  const items = text ? data : [];

  return {
    items: items ?? [],
    /** Whether `items` are those of `text`, and not of an earlier one. */
    isCurrent,
    isUnavailable: items === null,
    /** Resolves to the items of `text`, or to null if the server is unavailable. */
    fetchCurrentItems: async () =>
      isCurrent && items !== undefined
        ? items
        : account.queryClient.fetchQuery(getParseQueryOptions(account, text)),
  };
}
