import { useRef } from 'react';
import type { ItemAnswer } from '../../domain/answers';
import type { LocalRecords } from '../../domain/LocalRecords';
import { isEditable } from '../../domain/quotationStatus';
import type { Quotation } from '../../domain/records';
import { conflictError, Refusal } from '../../domain/Refusal';
import type { ShareRequest } from '../../domain/requests/quotationRequests';
import { refusals } from '../../locales/en/refusals';
import { prepareQuotationPdf } from '../../services/pdf/quotationPdf';
import { quotationDocument, type DocumentSources, type Visibility } from '../../utils/quotationDocument';
import { useApi } from '../api/useApi';
import { useImageData } from '../photos/useImageData';
import { useLocalRecordsReader } from '../records/useLocalRecords';
import { useWaitUntilSent } from '../records/useUserData';
import { useSyncNow } from '../sync/useSyncState';

type Share = (previewed: Quotation, visibility: Visibility, sources: DocumentSources) => Promise<Quotation>;

/** All that the customer would read, but for the number and the date, which the server may only just have given. */
function contentOf(quotation: Quotation, visibility: Visibility, sources: DocumentSources): string {
  return JSON.stringify(quotationDocument({ ...quotation, number: null, sentAt: null }, visibility, sources));
}

function latestSources(shown: DocumentSources, { business, customers, projects }: LocalRecords): DocumentSources {
  const customer = customers.get(shown.customer.id) ?? shown.customer;
  return { ...shown, business, customer, project: projects.get(shown.project?.id ?? '') ?? null };
}

/**
 * Finishes syncing, renders the PDF, marks the quotation Sent and opens the share sheet. Resolves with the quotation as
 * shared. If it is no longer what the preview showed, the preview is brought up to date and nothing is shared.
 */
export function useQuotationShare(): Share {
  const [api, waitUntilSent, syncNow, imageData] = [useApi(), useWaitUntilSent(), useSyncNow(), useImageData()];
  const readLocalRecords = useLocalRecordsReader();
  // Repeating the request whose answer was lost gets that answer, and logs no second share.
  const unanswered = useRef<ShareRequest>(null);

  const share: Share = async (previewed, switches, previewedSources) => {
    const { id } = previewed;
    for (const recordId of [previewed.customerId, previewed.projectId, id]) if (recordId) await waitUntilSent(recordId);
    const [{ item: current }] = await Promise.all([api<ItemAnswer<Quotation>>('GET', `/quotations/${id}`), syncNow()]);
    const sources = latestSources(previewedSources, readLocalRecords());
    const visibility = isEditable(previewed.status) ? current : switches;
    if (contentOf(current, visibility, sources) !== contentOf(previewed, switches, previewedSources)) {
      throw conflictError('changed', refusals.changedSincePreview);
    }
    const rendered = quotationDocument(current, visibility, sources);
    const shareRendered = await prepareQuotationPdf(rendered, imageData);

    // The request for a draft names no switches, since they would be saved.
    const request = isEditable(current.status) ? { updatedAt: current.updatedAt } : (unanswered.current ?? switches);
    unanswered.current = request;
    const { item: shared } = await api<ItemAnswer<Quotation>>('POST', `/quotations/${id}/share`, request);
    unanswered.current = null;
    // The customer's or the business's details may have changed meanwhile, and the PDF must hold those that were frozen.
    const frozen = quotationDocument(shared, visibility, sources);
    await (JSON.stringify(frozen) === JSON.stringify(rendered) ? shareRendered : await prepareQuotationPdf(frozen, imageData))();
    return shared;
  };

  return (...given) =>
    share(...given).catch(async (error: unknown) => {
      if (error instanceof Refusal) {
        unanswered.current = null;
        await syncNow();
      }
      throw error;
    });
}
