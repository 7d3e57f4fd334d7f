import type { ItemAnswer } from '../../domain/answers';
import type { Quotation } from '../../domain/records';
import { prepareQuotationPdf } from '../../services/pdf/quotationPdf';
import { quotationDocument, type DocumentSources, type Visibility } from '../../utils/quotationDocument';
import { useApi } from '../api/useApi';
import { useImageData } from '../photos/useImageData';
import { useWaitUntilSent } from '../records/useUserData';

/** Finishes syncing, renders the PDF, marks the quotation Sent and opens the share sheet. Resolves with the quotation as shared. */
export function useQuotationShare(): (id: string, visibility: Visibility, sources: DocumentSources) => Promise<Quotation> {
  const [api, deliver, imageData] = [useApi(), useWaitUntilSent(), useImageData()];
  return async (id, visibility, sources) => {
    for (const recordId of [sources.customer.id, sources.project?.id, id]) if (recordId) await deliver(recordId);
    const { item: synced } = await api<ItemAnswer<Quotation>>('GET', `/quotations/${id}`);
    const rendered = quotationDocument(synced, visibility, sources);
    const shareRendered = await prepareQuotationPdf(rendered, imageData);

    const { item: shared } = await api<ItemAnswer<Quotation>>('POST', `/quotations/${id}/share`, visibility);
    // A colleague may have changed something meanwhile, and the customer must get what the server froze.
    const frozen = quotationDocument(shared, visibility, sources);
    const share = JSON.stringify(frozen) === JSON.stringify(rendered) ? shareRendered : await prepareQuotationPdf(frozen, imageData);
    await share();
    return shared;
  };
}
