import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Holds `{toast, activeOutletId, registerOutlet}`, apart from ToastContext so that only outlets rerender. */
export const ToastOutletContext = createContext(null);

/**
 * `message` ends with a full stop.
 *
 * @returns {{showToast: (message: string, tone?: string) => void, dismissErrorToast: () => void}}
 */
export function useToast() {
  return useContext(ToastContext);
}

/** Return whether a sheet, dialog or viewer covers the root view. Each of them registers an outlet. */
export function useIsModalOpen() {
  return useContext(ToastOutletContext).activeOutletId !== undefined;
}
