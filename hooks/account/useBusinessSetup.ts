import { useTranslation } from 'react-i18next';
import type { BusinessCreate } from '../../domain/requests/businessRequests';
import { showToast } from '../../stores/feedback';
import { useApi } from '../api/useApi';
import type { PickedPhoto } from '../photos/usePhotoChoice';
import { usePhotoUpload } from '../photos/usePhotoUpload';
import { useSession } from './useSession';

/** A picture belongs to a business, so the logo follows once that exists. The form has gone by then, so a failure is a toast. */
export function useBusinessSetup(): (business: BusinessCreate, logo?: PickedPhoto) => Promise<void> {
  const { t } = useTranslation('account');
  const { setUpBusiness } = useSession();
  const api = useApi();
  const upload = usePhotoUpload();
  return async (business, logo) => {
    await setUpBusiness(business);
    try {
      if (logo) await api('PATCH', '/business', { logoUrl: await upload(logo) });
    } catch {
      showToast({ message: t('setup.logoFailed') });
    }
  };
}
