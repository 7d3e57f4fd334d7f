// After a finger lifts, a browser plays out a whole mouse (move, hover, focus, press) and redraws for it before it clicks.
// A plain tap is clicked as it lifts, as on a phone. Anything less plain is left to the browser to judge.

/** A touch this soon after a scroll may only be meant to stop it. */
const SCROLL_SETTLES_MS = 200;

/** Acts on everything that `selector` matches. */
export function clickOnLift(selector: string): void {
  let scrolledAt = -Infinity;
  let isPlain = false;
  const watching = { capture: true, passive: true };
  addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), watching);
  addEventListener(
    'touchstart',
    ({ touches, timeStamp }) => (isPlain = touches.length === 1 && timeStamp - scrolledAt > SCROLL_SETTLES_MS),
    watching
  );
  addEventListener('touchmove', () => (isPlain = false), watching);
  addEventListener('touchend', event => {
    const tapped = isPlain && event.cancelable && (event.target as Element).closest<HTMLElement>(selector);
    if (!tapped) return;
    event.preventDefault();
    (document.activeElement as HTMLElement | null)?.blur();
    tapped.click();
  });
}
