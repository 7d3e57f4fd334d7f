import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { FormChoice } from '../../../components/forms/FormFields';
import { ListRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { SPACE } from '../../../utils/designTokens';
import { CustomerPickerSheet } from '../../customers/CustomerPickerSheet';
import { RefusedRecordCard } from '../../sync/RefusedRecordCard';
import type { DraftForm } from './draftForm';

interface DraftRecipientProps {
  form: DraftForm;
  /** A saved quotation keeps its customer. */
  isFixed: boolean;
  /** Comes back from the customer form. */
  addedCustomer: { id: string } | undefined;
  lineCount: number;
}

/** The list's header: the customer, the project and the lines' heading. */
export function DraftRecipient({ form, isFixed, addedCustomer, lineCount }: DraftRecipientProps): ReactElement {
  const { t } = useTranslation('quotations');
  const [picking, setPicking] = useState(false);
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const customer = useLocalRecords(localRecords => localRecords.customers.get(customerId));
  const allProjects = useLocalRecords(localRecords => localRecords.projects);
  const projects = useMemo(() => allProjects.all.filter(project => project.customerId === customerId), [allProjects, customerId]);

  const choose = useCallback(
    ({ id }: { id: string }) => {
      if (id !== form.getValues('customerId')) form.setValue('projectId', null);
      form.setValue('customerId', id, { shouldDirty: true, shouldValidate: true });
      setPicking(false);
    },
    [form]
  );
  useEffect(() => addedCustomer && choose(addedCustomer), [addedCustomer, choose]);

  return (
    <Column gap="md" style={styles.block}>
      <ListRow
        title={customer?.name ?? t('editor.chooseCustomer')}
        subtitle={customer?.phone}
        leading={customer ? <Avatar name={customer.name} /> : <Avatar icon="person-search" />}
        onPress={isFixed ? undefined : () => setPicking(true)}
      />
      {!isFixed && <RefusedRecordCard recordId={customerId} />}
      {projects.length > 0 && (
        <FormChoice
          control={form.control}
          name="projectId"
          label={t('document.project')}
          options={[{ value: null, label: t('editor.noProject') }, ...projects.map(({ id, name }) => ({ value: id, label: name }))]}
        />
      )}
      <Column gap="xs">
        <AppText variant="strong" heading={2}>
          {t('editor.lines', { count: lineCount })}
        </AppText>
        {lineCount === 0 && <AppText color="muted">{t('editor.noLines')}</AppText>}
      </Column>
      <CustomerPickerSheet forQuotation visible={picking} onPick={choose} onClose={() => setPicking(false)} />
    </Column>
  );
}

const styles = StyleSheet.create({ block: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm } });
