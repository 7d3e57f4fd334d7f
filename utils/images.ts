const SMALL = '?size=small';

/** The address of a picture's copy that fits 320 pixels. */
export const smallCopyOf = (url: string): string => url + SMALL;

export const isSmallCopy = (url: string): boolean => url.endsWith(SMALL);

export const asDataUri = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
