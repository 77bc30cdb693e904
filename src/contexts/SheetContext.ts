import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Shows an element that renders a `Sheet`. Its props are fixed from then on. */
export type OpenSheet = (sheet: ReactElement) => void;

export interface CurrentSheet {
  close: () => void;
  /** Removes the closed sheet once its animation has ended. */
  unmount: () => void;
}

export const OpenSheetContext = createContext<OpenSheet | undefined>(undefined);
export const CurrentSheetContext = createContext<CurrentSheet | undefined>(undefined);

/** False while the sheet animates out. It is separate so that closing does not re-render the body. */
export const IsSheetOpenContext = createContext(false);

export function useOpenSheet(): OpenSheet {
  return useRequiredContext(OpenSheetContext, 'OpenSheetContext');
}

export function useCurrentSheet(): CurrentSheet {
  return useRequiredContext(CurrentSheetContext, 'CurrentSheetContext');
}
