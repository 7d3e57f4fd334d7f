import type { ReactElement } from 'react';
import { Thumbnail, type ThumbnailProps } from '../../components/Thumbnail';
import { useImageSource } from '../../hooks/photos/useImageData';
import { smallCopyOf } from '../../utils/images';

/** Up to this many points, the small copy is sharp on any screen. */
const SMALL = 100;

/** A product's photo or the logo. The small copy, which the device keeps, also stands in for a large one offline. */
export function ServerImage({ url, ...thumbnail }: Omit<ThumbnailProps, 'uri'> & { url: string | null }): ReactElement {
  const small = useImageSource(url && smallCopyOf(url));
  const large = useImageSource(thumbnail.size > SMALL ? url : null);
  // Keyed, so that a recycled row never shows the picture that it had before.
  return <Thumbnail key={url} uri={large ?? small} {...thumbnail} />;
}
