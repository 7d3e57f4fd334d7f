import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { Page } from '../../../components/Page';
import { RecordList } from '../../../components/RecordList';
import { Row } from '../../../components/Stack';
import { LIMITS } from '../../../domain/limits';
import { draftDefaults } from '../../../domain/quotationChanges';
import type { Quotation, QuotationLine } from '../../../domain/records';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { useToday } from '../../../hooks/app/useClock';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { fieldNames, problems } from '../../../locales/en/validation';
import { showToast } from '../../../stores/feedback';
import type { ScreenParams } from '../../../utils/screenParams/screens';
import { ProductPickerSheet } from '../../products/ProductPickerSheet';
import { draftForm, typedDraft } from './draftForm';
import { DraftLineRow } from './DraftLineRow';
import { DraftRecipient } from './DraftRecipient';
import { DraftTerms } from './DraftTerms';
import { DraftTotals } from './DraftTotals';
import { LineSheet } from './LineSheet';
import { useDraftLines } from './useDraftLines';
import { useDraftSave } from './useDraftSave';

type DraftEditorProps = Omit<NonNullable<ScreenParams['QuotationEditor']>, 'id'> & { saved: Quotation | undefined };

export function DraftEditor({ saved, customerId = '', projectId, calculated, addedCustomer }: DraftEditorProps): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const [navigation, saveDraft, today] = [useAppNavigation(), useDraftSave(saved), useToday()];
  const business = useLocalRecords(localRecords => localRecords.business);
  const form = useForm({
    resolver: zodResolver(draftForm),
    defaultValues: typedDraft(saved ?? { ...draftDefaults(business, today), customerId, projectId: projectId ?? null }),
  });
  const { control } = form;
  const chosenProjectId = useWatch({ control, name: 'projectId' });
  const project = useLocalRecords(localRecords => localRecords.projects.get(chosenProjectId ?? ''));
  const { lines, isChanged, awaitingProduct, picking, setPicking, pick, editing, edit, saveLine, remove } = useDraftLines(
    saved?.lines,
    calculated
  );
  const allowLeaving = useLeaveGuard(form.formState.isDirty || isChanged);

  const { submit, failure } = useFormSubmit(form, async fields => {
    const id = await saveDraft(fields, lines);
    if (!id) return;
    allowLeaving();
    // An edit was opened from its own preview, unless it came from the calculator.
    if (id === saved?.id && !calculated) navigation.back();
    else navigation.replace('QuotationPreview', { id });
  });

  const addLine = (): void =>
    lines.length < LIMITS.quotationLines
      ? setPicking(true)
      : showToast({ message: problems.tooMany(fieldNames.lines, LIMITS.quotationLines) });

  const show = useAmountFormat();
  const renderRow = useCallback((line: QuotationLine) => <DraftLineRow line={line} show={show} onPress={edit} />, [show, edit]);
  const header = useMemo(
    () => <DraftRecipient form={form} isFixed={!!saved} addedCustomer={addedCustomer} lineCount={lines.length} />,
    [form, saved, addedCustomer, lines.length]
  );
  const terms = useMemo(() => <DraftTerms form={form} lines={lines} isRevision={!!saved?.parentId} />, [form, lines, saved]);

  const footer = (
    <>
      <Banner tone="danger" message={failure ?? form.formState.errors.customerId?.message} />
      <DraftTotals control={control} lines={lines} totalOnly />
      <Row wrap>
        <ActionButton grow variant="tonal" icon="add" label={t('editor.addLine')} onPress={addLine} />
        <ActionButton grow label={t('editor.save')} onPress={submit} />
      </Row>
    </>
  );

  return (
    <Page fixed title={t(saved ? 'editor.editTitle' : 'editor.newTitle')} footer={footer}>
      <RecordList items={lines} renderRow={renderRow} header={header} footer={terms} />
      <ProductPickerSheet
        visible={picking}
        selectedIds={project?.productIds}
        packing={awaitingProduct}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
      {editing && (
        <LineSheet
          line={editing}
          project={project}
          onSave={saveLine}
          onRemove={lines.includes(editing) ? remove : undefined}
          onClose={() => edit(null)}
        />
      )}
    </Page>
  );
}
