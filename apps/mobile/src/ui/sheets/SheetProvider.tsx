import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Column } from '../primitives/Stack';

/** The IDs of the open sheets, bottom first, and their setter. */
const SheetStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(null);

/** Renders sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  return (
    <SheetStackContext value={[sheetIds, setSheetIds]}>
      <PortalProvider>
        <Column flex={1} collapsable={false} aria-hidden={sheetIds.length > 0}>
          {children}
        </Column>
      </PortalProvider>
    </SheetStackContext>
  );
}

/** Keeps the calling sheet on the stack while `isOpen`, and returns whether it is the top one. */
export function useSheetStack({ isOpen }: { isOpen: boolean }): boolean {
  const stack = useContext(SheetStackContext);
  if (!stack) {
    throw new Error('A sheet requires a SheetProvider ancestor');
  }
  const [sheetIds, setSheetIds] = stack;
  const sheetId = useId();

  useLayoutEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, sheetId, setSheetIds]);

  return sheetIds.at(-1) === sheetId;
}
