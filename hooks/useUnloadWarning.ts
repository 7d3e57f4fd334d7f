import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has the browser ask before it reloads or closes a page that holds typed text. */
export function useUnloadWarning(hasUnsavedText: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedText) return undefined;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [hasUnsavedText]);
}
