import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { RecordList } from '../../../components/RecordList';
import { Row } from '../../../components/Stack';
import { useAfterPaint } from '../../../components/useAfterPaint';
import { LIMITS } from '../../../domain/limits';
import { draftDefaults } from '../../../domain/quotationChanges';
import type { Quotation, QuotationLine } from '../../../domain/records';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { useToday } from '../../../hooks/app/useClock';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { useSave } from '../../../hooks/records/useUserData';
import { fieldNames, problems } from '../../../locales/en/validation';
import { showToast } from '../../../stores/feedback';
import { newId } from '../../../utils/newId';
import type { ScreenParams } from '../../../utils/screenParams/screens';
import { ProductPickerSheet } from '../../products/ProductPickerSheet';
import { draftForm, draftWrites, typedDraft } from './draftForm';
import { DraftLineRow } from './DraftLineRow';
import { DraftRecipient } from './DraftRecipient';
import { DraftTerms } from './DraftTerms';
import { DraftTotals } from './DraftTotals';
import { LineSheet } from './LineSheet';
import { useDraftLines } from './useDraftLines';

/** Under more lines than this, the terms start out of view on any phone. */
const SCREENFUL = 10;

type DraftEditorProps = Omit<NonNullable<ScreenParams['QuotationEditor']>, 'id'> & { saved: Quotation | undefined };

export function DraftEditor({ saved, customerId = '', projectId, calculated, addedCustomer }: DraftEditorProps): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const [navigation, save, today] = [useAppNavigation(), useSave(), useToday()];
  const business = useLocalRecords(localRecords => localRecords.business);
  const [id] = useState(() => saved?.id ?? newId());
  const form = useForm({
    resolver: zodResolver(draftForm),
    defaultValues: typedDraft(saved ?? { ...draftDefaults(business, today), customerId, projectId: projectId ?? null }),
  });
  const { control } = form;
  const chosenProjectId = useWatch({ control, name: 'projectId' });
  const project = useLocalRecords(localRecords => localRecords.projects.get(chosenProjectId ?? ''));
  const { lines, isChanged, unplaced, picking, setPicking, pick, editing, edit, put, remove } = useDraftLines(saved?.lines, calculated);
  const allowLeaving = useLeaveGuard(form.formState.isDirty || isChanged);

  const { submit, failure } = useFormSubmit(form, async fields => {
    await save(draftWrites(id, fields, lines, saved));
    allowLeaving();
    // Under an edit lies the preview, unless it came from the calculator.
    if (saved && !calculated) navigation.back();
    else navigation.replace('QuotationPreview', { id });
  });

  const addLine = (): void =>
    lines.length < LIMITS.quotationLines
      ? setPicking(true)
      : showToast({ message: problems.tooMany(fieldNames.lines, LIMITS.quotationLines) });

  const renderRow = useCallback((line: QuotationLine) => <DraftLineRow line={line} onPress={edit} />, [edit]);
  const header = useMemo(
    () => <DraftRecipient form={form} isFixed={!!saved} addedCustomer={addedCustomer} lineCount={lines.length} />,
    [form, saved, addedCustomer, lines.length]
  );
  const terms = useMemo(() => <DraftTerms form={form} lines={lines} isRevision={!!saved?.parentId} />, [form, lines, saved]);
  const showsTerms = useAfterPaint<boolean>(true, lines.length <= SCREENFUL);

  const footer = (
    <>
      <Notice tone="danger" message={failure ?? form.formState.errors.customerId?.message} />
      <DraftTotals control={control} lines={lines} totalOnly />
      <Row wrap>
        <ActionButton grow variant="tonal" icon="add" label={t('editor.addLine')} onPress={addLine} />
        <ActionButton grow label={t('editor.save')} onPress={submit} />
      </Row>
    </>
  );

  return (
    <Page fixed title={t(saved ? 'editor.editTitle' : 'editor.newTitle')} footer={footer}>
      <RecordList items={lines} renderRow={renderRow} header={header} footer={showsTerms ? terms : undefined} />
      <ProductPickerSheet
        visible={picking}
        selectedIds={project?.productIds}
        packing={unplaced}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
      {editing && (
        <LineSheet
          line={editing}
          project={project}
          onSave={put}
          onRemove={lines.includes(editing) ? remove : undefined}
          onClose={() => edit(null)}
        />
      )}
    </Page>
  );
}
