import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WriteAnswer } from '../../domain/answers';
import { changedFields } from '../../domain/recordChanges';
import type { Business } from '../../domain/records';
import type { BusinessPatch } from '../../domain/requests/businessRequests';
import { showToast } from '../../stores/feedback';
import { useApi } from '../api/useApi';
import { useLocalRecordsReader } from '../records/useLocalRecords';

/** The business as it stood when a form opened, and a way to send what the form changed. */
export function useBusinessEdit(): { seen: Business; saveChanges: (values: BusinessPatch) => Promise<void> } {
  const { t } = useTranslation('account');
  const api = useApi();
  const readLocalRecords = useLocalRecordsReader();
  const [seen] = useState(() => readLocalRecords().business);
  const saveChanges = async (values: BusinessPatch): Promise<void> => {
    // Above all, an untouched next number must stay out: colleagues may have moved it on since.
    const changed = changedFields(seen, values);
    if (!Object.keys(changed).length) return;
    const { conflict } = await api<WriteAnswer<Business>>('PATCH', '/business', { ...changed, updatedAt: seen.updatedAt });
    showToast({ message: t(conflict ? 'settings.savedOverOthers' : 'settings.saved') });
  };
  return { seen, saveChanges };
}
