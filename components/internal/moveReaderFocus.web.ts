/** In a browser the screen reader follows the keyboard's focus, which stays where it is if it has already entered the layer. */
export function moveReaderFocus(heading: HTMLElement): void {
  if (heading.closest('[aria-hidden=true]') || heading.closest('[aria-modal]')?.contains(document.activeElement)) return;
  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}
