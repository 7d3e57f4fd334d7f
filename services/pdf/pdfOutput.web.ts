// In a browser expo-print ignores its HTML and prints the screen, hidden names included. So the page gets a frame of its own.
const FRAME_ID = 'pdf-frame';

/** A phone's browser prints after `print()` has returned, so a frame stays until the next one or sign-out. */
export function discardPdfs(): void {
  document.getElementById(FRAME_ID)?.remove();
}

/** Loads the page, and resolves with the function that opens the print dialog on it. */
export async function preparePdf(html: string, name: string): Promise<() => Promise<void>> {
  discardPdfs();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name, srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0', visibility: 'hidden' });
  await new Promise(resolve => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  return async () => {
    // Chromium names the saved file after the outer page.
    const { title } = document;
    document.title = name;
    frame.contentWindow?.print();
    document.title = title;
  };
}
