import { useTranslation } from 'react-i18next';
import type { ItemAnswer } from '../../domain/answers';
import { RuleError } from '../../domain/RuleError';
import type { PickedPhoto } from '../../services/photos/photoChoice';
import { Unreachable } from '../../utils/failures';
import { useApi } from '../api/useApi';

/** Resolves with the picture's address on the server. */
export function usePhotoUpload(): (photo: PickedPhoto) => Promise<string> {
  const { t } = useTranslation('products');
  const api = useApi();
  return async ({ file }) => {
    const form = new FormData();
    form.append('file', file);
    try {
      return (await api<ItemAnswer<{ url: string }>>('POST', '/images', form)).item.url;
    } catch (error) {
      throw error instanceof Unreachable ? new RuleError('file', t('photo.offline')) : error;
    }
  };
}
