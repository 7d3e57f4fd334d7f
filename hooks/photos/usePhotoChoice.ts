import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../domain/limits';
import { RuleError } from '../../domain/RuleError';
import type { PhotoChoice, PhotoSource, PickedPhoto } from '../../services/photos/photoChoice';
import { pickPhoto, takePendingPhoto } from '../../services/photos/pickPhoto';
import { useAsyncAction } from '../forms/useAsyncAction';
import { useInterruptedForm, type PhotoForm } from './useInterruptedForm';

export type { PhotoForm, PickedPhoto };

interface PhotoChoosing {
  pick: (source: PhotoSource) => Promise<void>;
  /** Set from the tap until `onPhoto` has finished. */
  busyWith: PhotoSource | null;
  denied: boolean;
  failure: string | null;
}

export function usePhotoChoice<Values extends FieldValues>(
  onPhoto: (photo: PickedPhoto) => unknown,
  form?: PhotoForm<Values>
): PhotoChoosing {
  const { t } = useTranslation('products');
  const { run, busy, failure } = useAsyncAction();
  const [source, setSource] = useState<PhotoSource | null>(null);
  const [denied, setDenied] = useState(false);

  const choose = async (from: PhotoSource, getPhoto: () => Promise<PhotoChoice>): Promise<void> => {
    setSource(from);
    const photo = await getPhoto().catch(() => Promise.reject(new RuleError('file', t(`photo.failed.${from}`))));
    setDenied(photo === 'denied');
    if (typeof photo === 'string') return;
    if (photo.file.size > LIMITS.photoBytes) throw new RuleError('file', t('photo.tooLarge', { megabytes: LIMITS.photoBytes / 2 ** 20 }));
    await onPhoto(photo);
  };
  const keepingForm = useInterruptedForm(form, () => void run(() => choose('camera', takePendingPhoto)));
  const pick = (from: PhotoSource): Promise<void> => run(() => choose(from, () => keepingForm(() => pickPhoto(from))));
  return { pick, busyWith: busy ? source : null, denied, failure };
}
