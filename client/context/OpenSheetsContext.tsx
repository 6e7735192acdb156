import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';

/** Records a sheet as open, and returns the function that records it as closed. */
type RegisterSheet = (sheetId: string) => () => void;

const RegisterSheetContext = createContext<RegisterSheet | null>(null);
const TopSheetIdContext = createContext<string | null>(null);

export function OpenSheetsProvider({ children }: { children: ReactNode }) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  const registerSheet = useCallback<RegisterSheet>((sheetId) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={sheetIds.at(-1) ?? null}>{children}</TopSheetIdContext>
    </RegisterSheetContext>
  );
}

export function useRegisterSheet(): RegisterSheet {
  const registerSheet = useContext(RegisterSheetContext);
  if (!registerSheet) throw new Error('useRegisterSheet must be called inside OpenSheetsProvider.');
  return registerSheet;
}

/** The id of the sheet that is drawn above the others, or null if none is open. */
export function useTopSheetId(): string | null {
  return useContext(TopSheetIdContext);
}
