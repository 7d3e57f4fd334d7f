import type { Packing } from '../../domain/tiles';
import type { QuotationStatus } from '../../domain/vocabulary';

/** What the calculator hands to a quotation line. */
export interface CalculatedLine extends Packing {
  productId: string | null;
  areaLabel: string | null;
  areaSqm: string;
  wastagePercent: string;
}

export type RecordParams = {
  Customers: { openInquiry?: boolean; staffId?: string } | undefined;
  CustomerDetail: { id: string };
  /** `searched` found nobody and starts the form. With `forQuotation`, saving goes back to the editor underneath. */
  CustomerForm: { id?: string; searched?: string; forQuotation?: boolean } | undefined;
  Projects: { staffId?: string } | undefined;
  ProjectDetail: { id: string };
  ProjectForm: { id?: string; customerId: string };
  Products: undefined;
  ProductForm: { id?: string } | undefined;
  Calculator: { areaSqm?: string; areaLabel?: string; projectId?: string } | undefined;
  Quotations: { status?: QuotationStatus; thisMonth?: boolean; staffId?: string } | undefined;
  QuotationEditor:
    { id?: string; customerId?: string; projectId?: string; calculated?: CalculatedLine; addedCustomer?: { id: string } } | undefined;
  QuotationPreview: { id: string };
};
