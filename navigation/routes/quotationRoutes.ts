import { QuotationEditorScreen } from '../../screens/quotations/editor/QuotationEditorScreen';
import { QuotationPreviewScreen } from '../../screens/quotations/preview/QuotationPreviewScreen';
import { QuotationListScreen } from '../../screens/quotations/QuotationListScreen';
import type { RouteTable } from '../routeTable';

export const quotationRoutes: RouteTable = {
  Quotations: QuotationListScreen,
  QuotationEditor: QuotationEditorScreen,
  QuotationPreview: QuotationPreviewScreen,
};
