import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Row } from '../../../components/Stack';
import type { Product, Project, QuotationLine } from '../../../domain/records';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useCloseGuard } from '../../../hooks/forms/useLeaveGuard';
import { joinWithDots, showTileSize } from '../../../utils/displayFormats';
import { ProductPickerSheet } from '../../products/ProductPickerSheet';
import { LineAmount } from './LineAmount';
import { editedLine, lineForm, typedLine, withOtherTile } from './lineForm';
import { LineQuantityFields } from './LineQuantityFields';
import { LineRateFields } from './LineRateFields';

interface LineSheetProps {
  line: QuotationLine;
  project: Project | undefined;
  /** A line whose tile was changed comes back with a new id. */
  onSave: (line: QuotationLine) => void;
  /** Left out for a line that is being added. */
  onRemove?: () => void;
  onClose: () => void;
}

export function LineSheet({ line, project, onSave, onRemove, onClose }: LineSheetProps): ReactElement {
  const { t } = useTranslation('quotations');
  const [picking, setPicking] = useState(false);
  const form = useForm({ resolver: zodResolver(lineForm), defaultValues: typedLine(line) });
  const close = useCloseGuard(form.formState.isDirty, onClose);
  const tile = useWatch({ control: form.control, name: 'tile' });
  const { submit } = useFormSubmit(form, async fields => onSave(editedLine(fields)));

  const changeTile = (product: Product): void => {
    if (product.id !== tile.productId) form.reset(withOtherTile(form.getValues(), product), { keepDefaultValues: true });
    setPicking(false);
  };

  const footer = (
    <>
      <LineAmount control={form.control} />
      <Row wrap>
        {onRemove && <ActionButton grow variant="danger" label={t('line.remove')} onPress={onRemove} />}
        <ActionButton grow label={t(onRemove ? 'line.update' : 'line.add')} onPress={submit} />
      </Row>
    </>
  );

  return (
    <>
      <BottomSheet
        title={tile.name}
        subtitle={joinWithDots(tile.code, showTileSize(tile), tile.finish, t('document.perBox', { count: tile.tilesPerBox }))}
        onClose={close}
        footer={footer}
      >
        <ActionButton small variant="outlined" icon="swap-horiz" label={t('line.changeTile')} onPress={() => setPicking(true)} />
        <LineQuantityFields form={form} areas={project?.areas ?? []} />
        <LineRateFields key={tile.id} form={form} />
      </BottomSheet>
      <ProductPickerSheet visible={picking} selectedIds={project?.productIds} onPick={changeTile} onClose={() => setPicking(false)} />
    </>
  );
}
