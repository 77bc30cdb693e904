import { createContext } from 'react';

import type { Warning } from '../rules';
import { useRequiredContext } from './useRequiredContext';

/** Shows a confirmation dialog and resolves to whether it was confirmed. */
export type RequestConfirmation = (warning: Warning) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | undefined>(undefined);

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
