import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toasts {
  showMessage(message: string): void;
  showError(message: string): void;
  hideToast(): void;
}

export const ToastContext = createContext<Toasts | undefined>(undefined);

export function useToasts(): Toasts {
  return useRequiredContext(ToastContext, 'ToastContext');
}
