import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../domain/limits';
import { RuleError } from '../../domain/RuleError';
import type { PhotoSource, PickedPhoto } from '../../services/photos/photoChoice';
import { pickPhoto } from '../../services/photos/pickPhoto';
import { useAsyncAction } from '../forms/useAsyncAction';

export type { PickedPhoto };

interface PhotoChoosing {
  pick: (source: PhotoSource) => Promise<void>;
  /** Set from the tap until `onPhoto` has finished. */
  busyWith: PhotoSource | null;
  denied: boolean;
  failure: string | null;
}

export function usePhotoChoice(onPhoto: (photo: PickedPhoto) => unknown): PhotoChoosing {
  const { t } = useTranslation('products');
  const { run, busy, failure } = useAsyncAction();
  const [source, setSource] = useState<PhotoSource | null>(null);
  const [denied, setDenied] = useState(false);

  const choose = async (from: PhotoSource): Promise<void> => {
    setSource(from);
    const photo = await pickPhoto(from).catch(() => Promise.reject(new RuleError('file', t(`photo.failed.${from}`))));
    setDenied(photo === 'denied');
    if (typeof photo === 'string') return;
    if (photo.file.size > LIMITS.photoBytes) throw new RuleError('file', t('photo.tooLarge', { megabytes: LIMITS.photoBytes / 2 ** 20 }));
    await onPhoto(photo);
  };
  return { pick: from => run(() => choose(from)), busyWith: busy ? source : null, denied, failure };
}
