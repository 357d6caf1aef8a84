import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * @returns {{confirm: (options: {title: string, message?: string, confirmLabel: string,
 *   cancelLabel?: string | null, isDestructive?: boolean, icon?: string}) => Promise<boolean>}}
 */
export function useDialog() {
  return useContext(DialogContext);
}
