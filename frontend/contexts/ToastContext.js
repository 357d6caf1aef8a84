import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** @returns {{showToast: (message: string, tone?: string) => void}} */
export function useToast() {
  return useContext(ToastContext);
}
