export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  file: Blob;
  /** Shows the picture before it is uploaded. */
  uri: string;
}

/** A picture ready to upload, or why there is none. */
export type PhotoChoice = PickedPhoto | 'cancelled' | 'denied';
