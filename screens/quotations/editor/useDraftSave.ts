import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemAnswer } from '../../../domain/answers';
import { lineRequestOf } from '../../../domain/quotationChanges';
import { isEditable, isRevisable, latestVersionOf } from '../../../domain/quotationStatus';
import type { Quotation, QuotationLine } from '../../../domain/records';
import { useApi } from '../../../hooks/api/useApi';
import { useLocalRecordsReader } from '../../../hooks/records/useLocalRecords';
import { useSave } from '../../../hooks/records/useUserData';
import { confirm } from '../../../stores/feedback';
import { formPatch } from '../../../utils/formPatch';
import { newId } from '../../../utils/newId';
import { quotationReference } from '../../../utils/quotationLabels';
import type { DraftFields } from './draftForm';

/** Resolves with the id of the draft that holds the edits, or null if the user chose to go on editing. */
type SaveDraft = (fields: DraftFields, lines: QuotationLine[]) => Promise<string | null>;

/** `opened` is the draft as the editor opened. If a colleague has shared it since, the edits are offered as a revision. */
export function useDraftSave(opened: Quotation | undefined): SaveDraft {
  const { t } = useTranslation(['quotations', 'common']);
  const [api, save, readLocalRecords] = [useApi(), useSave(), useLocalRecordsReader()];
  // Kept between taps, so that a revision whose answer was lost is not made twice.
  const [newDraftId] = useState(newId);

  async function draftToEdit(draft: Quotation): Promise<Pick<Quotation, 'id' | 'updatedAt'> | null> {
    const { quotations } = readLocalRecords();
    const current = quotations.get(draft.id);
    const latest = current && !isEditable(current.status) && latestVersionOf(current, quotations.all);
    if (!latest || !(isEditable(latest.status) || isRevisable(latest.status))) return draft;
    const confirmed = await confirm({
      title: t('editor.sharedMeanwhile.title', { reference: quotationReference(current) }),
      message: t('editor.sharedMeanwhile.message', { version: latest.version + (isEditable(latest.status) ? 0 : 1) }),
      confirmLabel: t('editor.sharedMeanwhile.confirm'),
      cancelLabel: t('common:leave.stay'),
    });
    if (!confirmed) return null;
    if (latest.id === newDraftId) return latest;
    // The older version makes it a conflict, since the user has not seen the colleague's revision.
    if (isEditable(latest.status)) return { id: latest.id, updatedAt: draft.updatedAt };
    return (await api<ItemAnswer<Quotation>>('POST', `/quotations/${latest.id}/revise`, { id: newDraftId })).item;
  }

  return async (fields, lines) => {
    const values = { ...fields, lines: lines.map(lineRequestOf) };
    if (!opened) {
      await save([{ kind: 'quotations', action: 'create', id: newDraftId, body: values }]);
      return newDraftId;
    }
    const patch = formPatch({ ...opened, lines: opened.lines.map(lineRequestOf) }, values);
    if (!patch) return opened.id;
    const draft = await draftToEdit(opened);
    if (draft) await save([{ kind: 'quotations', action: 'patch', id: draft.id, body: { ...patch, updatedAt: draft.updatedAt } }]);
    return draft && draft.id;
  };
}
