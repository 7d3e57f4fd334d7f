import type { Packing } from '../../domain/tiles';
import type { AreaUnit, QuotationStatus } from '../../domain/vocabulary';

/** What the calculator hands to a quotation line. */
export interface CalculatedLine extends Packing {
  productId: string | null;
  areaLabel: string | null;
  areaSqm: string;
  wastagePercent: string;
  boxes: number;
}

export type RecordParams = {
  Customers: { openInquiry?: boolean; staffId?: string } | undefined;
  CustomerDetail: { id: string };
  CustomerForm: { id?: string } | undefined;
  Projects: { staffId?: string } | undefined;
  ProjectDetail: { id: string };
  ProjectForm: { id?: string; customerId: string };
  Products: undefined;
  ProductForm: { id?: string } | undefined;
  Calculator: { areaSqm?: string; areaLabel?: string; unit?: AreaUnit; customerId?: string; projectId?: string } | undefined;
  Quotations: { status?: QuotationStatus; thisMonth?: boolean; staffId?: string } | undefined;
  QuotationEditor: { id?: string; customerId?: string; projectId?: string; calculated?: CalculatedLine } | undefined;
  QuotationPreview: { id: string };
};
