import { useEffect } from 'react';
import { Platform } from 'react-native';

let unsavedForms = 0;

export const isAnyTextUnsaved = (): boolean => unsavedForms > 0;

/** While a form holds typed text, the browser asks before it reloads or closes the page, and the app does not restart itself. */
export function useUnsavedText(hasUnsavedText: boolean): void {
  useEffect(() => {
    if (!hasUnsavedText) return undefined;
    const page = Platform.OS === 'web' ? window : undefined;
    const warn = (event: Event): void => event.preventDefault();
    unsavedForms++;
    page?.addEventListener('beforeunload', warn);
    return () => {
      unsavedForms--;
      page?.removeEventListener('beforeunload', warn);
    };
  }, [hasUnsavedText]);
}
