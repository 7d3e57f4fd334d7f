import type { PointerEvent } from 'react';

// A little sooner than a browser opens its own menu.
const HOLD_MS = 450;
const WOBBLE = 10;

function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

/** It listens on the window, because a hold may replace the element that it began on. */
export function watchForHold({ clientX, clientY, button }: PointerEvent, onHold: () => void): void {
  if (button) return;
  const waiting = new AbortController();
  const { signal } = waiting;
  const timer = setTimeout(() => {
    waiting.abort();
    // The same press must not go on to click, or to open the browser's menu.
    const held = new AbortController();
    for (const type of ['click', 'contextmenu']) addEventListener(type, swallow, { capture: true, signal: held.signal });
    for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => held.abort(), { capture: true, signal: held.signal });
    onHold();
  }, HOLD_MS);
  const giveUp = (): void => {
    clearTimeout(timer);
    waiting.abort();
  };
  for (const type of ['pointerup', 'pointercancel']) addEventListener(type, giveUp, { signal });
  addEventListener('pointermove', moved => Math.hypot(moved.clientX - clientX, moved.clientY - clientY) > WOBBLE && giveUp(), { signal });
}
