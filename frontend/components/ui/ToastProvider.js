import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastContext, ToastOutletContext } from '../../contexts/ToastContext';
import ToastOutlet from './ToastOutlet';

const SUCCESS_DURATION_MS = 3000;
const PROBLEM_DURATION_MS = 6000;

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [outletIds, setOutletIds] = useState([]);
  const contextValue = useMemo(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      dismissErrorToast: () => setToast((current) => (current?.tone === 'danger' ? null : current)),
    }),
    [],
  );
  const registerOutlet = useCallback((outletId) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={contextValue}>
      <ToastOutletContext value={{ toast, activeOutletId: outletIds.at(-1), registerOutlet }}>
        {children}
        <ToastOutlet isRoot />
      </ToastOutletContext>
    </ToastContext>
  );
}
