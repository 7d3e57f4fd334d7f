import { useMemo } from 'react';
import { NO_LINKS, type Links } from '../../domain/followUps/inquiryWork';
import { pendingFollowUps } from '../../domain/followUps/lists';
import type { FollowUp } from '../../domain/records';
import { i18next } from '../../locales/i18n';
import { confirm, showToast, toastFailure } from '../../stores/feedback';
import { openSheet } from '../../stores/followUpSheets';
import { joinWithDots } from '../../utils/displayFormats';
import { planText } from '../../utils/followUpText';
import { useLocalRecordsReader } from '../records/useLocalRecords';
import { useFollowUpSaves } from './useFollowUpSaves';

const LISTED_IN_OFFER = 10;

type About = Partial<Links> & { customerId?: string };

interface FollowUpSheets extends Record<'show' | 'edit' | 'move' | 'complete' | 'cancel', (followUpId: string) => void> {
  /** Asks for the customer first when none is given. */
  schedule: (about?: About) => void;
  logContact: (customerId: string, links?: Partial<Links>) => void;
  /** Asks again which quotation a customer ordered. */
  recordOrder: (customerId: string) => void;
  /** Offers to cancel the pending follow-ups linked to any of these, or to the project that an accepted quotation won. */
  offerToCancel: (about: About) => Promise<void>;
  /** Proposes a follow-up, unless one is already about this quotation. */
  offerAfterShare: (quotationId: string) => void;
}

export function useFollowUpSheets(): FollowUpSheets {
  const read = useLocalRecordsReader();
  const saves = useFollowUpSaves();
  return useMemo(() => {
    const forPending = (kind: 'detail' | 'edit' | 'move' | 'complete' | 'cancel') => (id: string) => {
      const followUp = read().followUps.get(id);
      const customer = followUp && read().customers.get(followUp.customerId);
      if (customer && followUp.status === 'pending') openSheet({ kind, followUp, customer });
      else showToast({ message: i18next.t('followUps:completion.notPending') });
    };

    const linkedTo = (about: About): FollowUp[] => {
      const { followUps, quotations } = read();
      return pendingFollowUps(followUps).filter(({ customerId, projectId, quotationId }) => {
        // Sharing links a follow-up to the quotation alone.
        const links = { customerId, quotationId, projectId: projectId ?? quotations.get(quotationId ?? '')?.projectId };
        return (['customerId', 'projectId', 'quotationId'] as const).some(link => about[link] && links[link] === about[link]);
      });
    };

    const schedule = ({ customerId, projectId, quotationId }: About = {}, afterSharing = false): void => {
      const { customers, projects, quotations } = read();
      const quotation = quotations.get(quotationId ?? '');
      const links = { quotationId, projectId: projectId ?? quotation?.projectId };
      const customer = customers.get(customerId ?? quotation?.customerId ?? projects.get(projectId ?? '')?.customerId ?? '');
      openSheet(customer ? { kind: 'schedule', customer, links, afterSharing } : { kind: 'pickCustomer' });
    };

    return {
      show: forPending('detail'),
      edit: forPending('edit'),
      move: forPending('move'),
      complete: forPending('complete'),
      cancel: forPending('cancel'),
      schedule: about => schedule(about),
      logContact(customerId, links) {
        const customer = read().customers.get(customerId);
        if (customer) openSheet({ kind: 'complete', customer, links });
      },
      recordOrder(customerId) {
        const customer = read().customers.get(customerId);
        if (customer) openSheet({ kind: 'closeInquiry', customer, result: 'ordered', links: NO_LINKS });
      },
      async offerToCancel(about) {
        const quotation = read().quotations.get(about.quotationId ?? '');
        const concerned = linkedTo(quotation?.status === 'accepted' ? { projectId: quotation.projectId, ...about } : about);
        const count = concerned.length;
        if (!count) return;
        const lines = concerned.slice(0, LISTED_IN_OFFER).map(followUp => joinWithDots(planText(followUp), followUp.purpose));
        const confirmed = await confirm({
          title: i18next.t('followUps:cancelling.offer', { count }),
          message: lines.join('\n'),
          confirmLabel: i18next.t('followUps:cancelling.confirm', { count }),
          cancelLabel: i18next.t('followUps:cancelling.keepAll'),
        });
        if (confirmed) await saves.cancel(concerned, null).catch(toastFailure);
      },
      offerAfterShare(quotationId) {
        if (!linkedTo({ quotationId }).length) schedule({ quotationId }, true);
      },
    };
  }, [read, saves]);
}
