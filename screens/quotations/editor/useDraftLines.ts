import { useState } from 'react';
import type { Product, QuotationLine } from '../../../domain/records';
import { useLocalRecordsReader } from '../../../hooks/records/useLocalRecords';
import type { CalculatedLine } from '../../../utils/screenParams/recordParams';
import { lineFor } from './lineForm';

interface DraftLines {
  lines: QuotationLine[];
  isChanged: boolean;
  /** The calculator's result, while it still waits for a product. */
  awaitingProduct: CalculatedLine | undefined;
  picking: boolean;
  setPicking: (picking: boolean) => void;
  pick: (product: Product) => void;
  /** The line in the sheet, which may not be among `lines` yet. */
  editing: QuotationLine | null;
  edit: (line: QuotationLine | null) => void;
  /** Takes the place of the line in the sheet. */
  saveLine: (line: QuotationLine) => void;
  remove: () => void;
}

/** The editor's lines. They are kept out of the form, which would compare all of them on each keystroke. */
export function useDraftLines(saved: QuotationLine[] | undefined, calculated: CalculatedLine | undefined): DraftLines {
  const readLocalRecords = useLocalRecordsReader();
  const [start] = useState(() => {
    const [before, product] = [saved ?? [], readLocalRecords().products.get(calculated?.productId ?? '')];
    return product ? { before, lines: [...before, lineFor(product, calculated)] } : { before, lines: before, awaitingProduct: calculated };
  });
  const [lines, setLines] = useState(start.lines);
  const [awaitingProduct, setAwaitingProduct] = useState(start.awaitingProduct);
  const [picking, setPicking] = useState(!!awaitingProduct);
  const [editing, edit] = useState<QuotationLine | null>(null);

  const saveLine = (line: QuotationLine): void => {
    setLines(editing && lines.includes(editing) ? lines.map(other => (other === editing ? line : other)) : [...lines, line]);
    edit(null);
  };
  const remove = (): void => {
    setLines(lines.filter(line => line !== editing));
    edit(null);
  };
  const pick = (product: Product): void => {
    (awaitingProduct ? saveLine : edit)(lineFor(product, awaitingProduct));
    setAwaitingProduct(undefined);
    setPicking(false);
  };
  return { lines, isChanged: lines !== start.before, awaitingProduct, picking, setPicking, pick, editing, edit, saveLine, remove };
}
