const SMALL = '?size=small';

/** The address of a picture's copy that fits 320 pixels. */
export const smallCopyOf = (url: string): string => url + SMALL;

export const isSmallCopy = (url: string): boolean => url.endsWith(SMALL);

/** The server sends only JPEG, whose end marker can appear nowhere else in its pictures. A gateway may leave out the length. */
export const isWholeJpeg = (dataUri: string): boolean =>
  /^[\w+/=]{8}$/.test(dataUri.slice(-8)) && atob(dataUri.slice(-8)).endsWith('\xff\xd9');

export const asDataUri = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
