import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { DialogContext } from '../../contexts/DialogContext';
import ConfirmDialog from './ConfirmDialog';

export default function DialogProvider({ children }) {
  const [options, setOptions] = useState(null);
  const resolveRef = useRef(null);
  const contextValue = useMemo(
    () => ({
      confirm(nextOptions) {
        Keyboard.dismiss();
        // A dialog that is replaced counts as cancelled.
        resolveRef.current?.(false);
        setOptions(nextOptions);
        return new Promise((resolve) => {
          resolveRef.current = resolve;
        });
      },
    }),
    [],
  );

  function handleAnswer(isConfirmed) {
    setOptions(null);
    resolveRef.current(isConfirmed);
  }

  return (
    <DialogContext value={contextValue}>
      {children}
      {options && <ConfirmDialog {...options} onAnswer={handleAnswer} />}
    </DialogContext>
  );
}
