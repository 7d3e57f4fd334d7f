const UNUSED = ['pointerover', 'pointerout', 'mouseover', 'mouseout', 'gotpointercapture', 'lostpointercapture'];

/** Nothing in the app answers a hover, yet React walks its tree for each of these, and every tap brings several. */
export function ignoreHover(): void {
  for (const type of UNUSED) addEventListener(type, event => event.stopPropagation(), { capture: true });
}
