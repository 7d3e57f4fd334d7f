const waiting = new Set<() => void>();
let isScheduled = false;

function runWaiting(): void {
  isScheduled = false;
  for (const task of [...waiting]) if (waiting.delete(task)) task();
}

/** Runs a task once the next frame is on screen, together with any others, so that they redraw in one pass. Returns a way to call it off. */
export function afterPaint(task: () => void): () => void {
  if (!isScheduled) requestAnimationFrame(() => setTimeout(runWaiting));
  isScheduled = true;
  waiting.add(task);
  return () => void waiting.delete(task);
}
