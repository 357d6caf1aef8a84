import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

const SAVE_DELAY_MS = 400;
// The server refuses these, which would fail every edit that is merged with this one.
const UNPRINTABLE_CHARACTERS = /[^\P{Cc}\n\t]|\p{Cs}/gu;

/**
 * Return TextBox props that call `saveText(text)` when typing pauses, on blur, on unmount and when the app
 * leaves the foreground. `saveText` resolves to whether the text was stored; until it is, the box keeps what was typed.
 */
export default function useAutosavedText(savedText, saveText) {
  const [draft, setDraft] = useState(null);
  const pendingSaveRef = useRef(null);

  useEffect(() => {
    const runPendingSave = () => void pendingSaveRef.current?.runSave();
    const subscription = AppState.addEventListener('change', runPendingSave);
    return () => {
      subscription.remove();
      runPendingSave();
    };
  }, []);

  function onChangeText(typedText) {
    const text = typedText.replace(UNPRINTABLE_CHARACTERS, '');
    setDraft(text);
    clearTimeout(pendingSaveRef.current?.timer);
    const timer = setTimeout(runSave, SAVE_DELAY_MS);
    let result;
    async function runSave() {
      clearTimeout(timer);
      result = result ?? saveText(text);
      const isSaved = await result;
      // The next call repeats a failed save.
      if (!isSaved) result = undefined;
      return isSaved;
    }
    pendingSaveRef.current = { timer, runSave };
  }

  async function onBlur() {
    const pendingSave = pendingSaveRef.current;
    const isSaved = await pendingSave?.runSave();
    if (isSaved && pendingSaveRef.current === pendingSave) setDraft(null);
  }

  return { value: draft ?? savedText ?? '', onChangeText, onBlur };
}
