import { useCallback, useState } from 'react';
import { pricedLine } from '../../../domain/quotationChanges';
import type { Product, QuotationLine } from '../../../domain/records';
import { useLocalRecordsReader } from '../../../hooks/records/useLocalRecords';
import { newId } from '../../../utils/newId';
import type { CalculatedLine } from '../../../utils/screenParams/recordParams';

interface DraftLines {
  lines: QuotationLine[];
  isChanged: boolean;
  /** The calculator's result, while it still waits for a product. */
  unplaced: CalculatedLine | undefined;
  picking: boolean;
  setPicking: (picking: boolean) => void;
  pick: (product: Product) => void;
  /** The line in the sheet, which may not be among `lines` yet. */
  editing: QuotationLine | null;
  edit: (line: QuotationLine | null) => void;
  put: (line: QuotationLine) => void;
  remove: (line: QuotationLine) => void;
}

/** The boxes are counted again, in case the product is packed differently from the tile that was calculated. */
function lineFor(product: Product, calculated?: CalculatedLine): QuotationLine {
  const { areaLabel, areaSqm, wastagePercent } = calculated ?? {};
  return pricedLine({ id: newId(), productId: product.id, areaLabel, areaSqm, wastagePercent }, product, 0);
}

/** The editor's lines. They are kept out of the form, which would compare all of them on each keystroke. */
export function useDraftLines(saved: QuotationLine[] | undefined, calculated: CalculatedLine | undefined): DraftLines {
  const readLocalRecords = useLocalRecordsReader();
  const [start] = useState(() => {
    const [before, product] = [saved ?? [], readLocalRecords().products.get(calculated?.productId ?? '')];
    return product ? { before, lines: [...before, lineFor(product, calculated)] } : { before, lines: before, unplaced: calculated };
  });
  const [lines, setLines] = useState(start.lines);
  const [unplaced, setUnplaced] = useState(start.unplaced);
  const [picking, setPicking] = useState(!!unplaced);
  const [editing, edit] = useState<QuotationLine | null>(null);

  const put = useCallback((line: QuotationLine) => {
    setLines(all => (all.some(({ id }) => id === line.id) ? all.map(other => (other.id === line.id ? line : other)) : [...all, line]));
    edit(null);
  }, []);
  const remove = (line: QuotationLine): void => {
    setLines(all => all.filter(({ id }) => id !== line.id));
    edit(null);
  };
  const pick = (product: Product): void => {
    (unplaced ? put : edit)(lineFor(product, unplaced));
    setUnplaced(undefined);
    setPicking(false);
  };
  return { lines, isChanged: lines !== start.before, unplaced, picking, setPicking, pick, editing, edit, put, remove };
}
