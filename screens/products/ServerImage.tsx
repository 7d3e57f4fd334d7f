import type { ReactElement } from 'react';
import { Thumbnail, type ThumbnailProps } from '../../components/Thumbnail';
import { useImageSource } from '../../hooks/useImageData';

/** Up to this many points, the server's small copy is sharp on any screen. */
const SMALL = 100;

/** A product's photo or the logo. */
export function ServerImage({ url, ...thumbnail }: Omit<ThumbnailProps, 'uri'> & { url: string | null }): ReactElement {
  const uri = useImageSource(url && thumbnail.size <= SMALL ? `${url}?size=small` : url);
  // Keyed, so that a recycled row never shows the picture that it had before.
  return <Thumbnail key={url} uri={uri} {...thumbnail} />;
}
