const focusTopLayer = (): void => document.querySelector<HTMLElement>('[aria-modal]:not([aria-hidden=true] *) [tabindex="0"]')?.focus();

/** Keeps the keyboard in the top layer, where Escape closes it. `inert` would too, but it restyles the whole app. */
export function captureBack(close: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  const isCovered = (): boolean => !!document.activeElement?.closest('[aria-hidden=true]');
  document.addEventListener('keyup', ({ key }) => key === 'Escape' && close(), { signal });
  document.addEventListener('focusin', () => isCovered() && focusTopLayer(), { signal });
  document.addEventListener(
    'keydown',
    event => {
      if (!isCovered()) return;
      event.preventDefault();
      event.stopPropagation();
      focusTopLayer();
    },
    { signal, capture: true }
  );
  return () => listening.abort();
}
