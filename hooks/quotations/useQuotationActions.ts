import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemAnswer } from '../../domain/answers';
import { isDecidable, isEditable } from '../../domain/quotationStatus';
import type { Quotation } from '../../domain/records';
import { useApi } from '../api/useApi';
import { useAppNavigation } from '../app/useAppNavigation';
import { useFollowUpSheets } from '../followUps/useFollowUpSheets';
import { useAsyncAction } from '../forms/useAsyncAction';
import { useQuotationDecision, type Decision } from './useQuotationDecision';
import { useQuotationShare } from './useQuotationShare';
import { useSave, useWaitUntilSent } from '../records/useUserData';
import { confirm, showToast, toastFailure } from '../../stores/feedback';
import { newId } from '../../utils/newId';
import type { DocumentSources, Visibility } from '../../utils/quotationDocument';

export interface QuotationActions {
  visibility: Visibility;
  setVisibility: (change: Partial<Visibility>) => void;
  setTaxPercent: (taxPercent: string) => void;
  share: () => void;
  revise: () => void;
  decide: (decision: Decision) => void;
  deleteDraft: () => void;
  scheduleFollowUp: () => void;
  /** The request to the server that is under way. */
  waitingFor: 'share' | 'revise' | null;
  failure: string | null;
}

/** One action runs at a time. */
export function useQuotationActions(quotation: Quotation, sources: DocumentSources): QuotationActions {
  const { t } = useTranslation(['quotations', 'common']);
  const [api, waitUntilSent, save, navigation, followUps] = [
    useApi(),
    useWaitUntilSent(),
    useSave(),
    useAppNavigation(),
    useFollowUpSheets(),
  ];
  const [sharePdf, confirmDecision] = [useQuotationShare(), useQuotationDecision()];
  const { run, failure } = useAsyncAction();
  const [waitingFor, setWaitingFor] = useState<QuotationActions['waitingFor']>(null);
  // A draft's switches are saved. Those of a quotation that was shared stay here, for the next PDF alone.
  const [unsaved, setUnsaved] = useState<Partial<Visibility>>({});
  const { id, customerId, projectId, version, hideImages, hideNames } = quotation;
  const visibility = { hideImages, hideNames, ...unsaved };
  // Kept between taps, so that a Revise whose answer was lost is repeated and not refused.
  const revisionId = useRef<string>(null);
  const isSuperseded = quotation.status === 'superseded';
  useEffect(() => void (revisionId.current = null), [isSuperseded]);

  const restoreCustomer = async (): Promise<boolean> => {
    const { name } = sources.customer;
    const question = {
      title: t('preview.restore.title', { name }),
      message: t('preview.restore.message'),
      confirmLabel: t('preview.restore.confirm'),
    };
    if (!(await confirm(question))) return false;
    await save([{ kind: 'customers', action: 'patch', id: customerId, body: { archived: false } }]);
    return true;
  };

  const request = (name: 'share' | 'revise', work: () => Promise<void>): Promise<void> =>
    run(() => {
      setWaitingFor(name);
      return work().finally(() => setWaitingFor(null));
    });

  return {
    visibility,
    waitingFor,
    // A Revise that seemed to fail may turn out to have happened.
    failure: isSuperseded ? null : failure,
    setVisibility: async change => {
      const switched = { ...unsaved, ...change };
      setUnsaved(switched);
      if (!isEditable(quotation.status)) return;
      await save([{ kind: 'quotations', action: 'patch', id, body: change }]).catch(toastFailure);
      setUnsaved(latest => (latest === switched ? {} : latest));
    },
    setTaxPercent: taxPercent => run(() => save([{ kind: 'quotations', action: 'patch', id, body: { taxPercent } }])),
    share: () =>
      request('share', async () => {
        if (isEditable(quotation.status) && sources.customer.archived && !(await restoreCustomer())) return;
        const shared = await sharePdf(quotation, visibility, sources);
        if (isDecidable(shared.status)) followUps.offerAfterShare(id);
      }),
    revise: () =>
      request('revise', async () => {
        await waitUntilSent(id);
        revisionId.current ??= newId();
        const { item: draft } = await api<ItemAnswer<Quotation>>('POST', `/quotations/${id}/revise`, { id: revisionId.current });
        navigation.replace('QuotationPreview', { id: draft.id });
        showToast({ message: t('preview.revised', { version: draft.version }) });
      }),
    decide: decision =>
      run(async () => {
        const decidedId = await confirmDecision(quotation, decision);
        if (!decidedId) return;
        // Renewing accepts a new version.
        if (decidedId !== id) navigation.replace('QuotationPreview', { id: decidedId });
        await followUps.offerToCancel({ quotationId: decidedId });
      }),
    deleteDraft: () =>
      run(async () => {
        const message = version > 1 ? t('remove.restores', { version: version - 1 }) : t('remove.message');
        if (!(await confirm({ title: t('remove.title'), message, confirmLabel: t('common:delete'), destructive: true }))) return;
        await save([{ kind: 'quotations', action: 'delete', id }]);
        navigation.back();
        showToast({ message: t('remove.done') });
      }),
    scheduleFollowUp: () => followUps.schedule({ customerId, projectId: projectId ?? undefined, quotationId: id }),
  };
}
