import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { RecordList } from '../../components/RecordList';
import { SearchField } from '../../components/SearchField';
import { useAfterPaint } from '../../components/useAfterPaint';
import type { Customer } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useCustomerMatches } from '../../hooks/search/useCustomerMatches';
import { SPACE } from '../../utils/designTokens';

interface PickerProps {
  onPick: (customer: Customer) => void;
  onClose: () => void;
}

function Matches({ search, onPick, onClose }: PickerProps & { search: string }): ReactElement {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const matches = useCustomerMatches(search);
  const customers = useMemo(() => matches.filter(({ archived }) => !archived), [matches]);
  const renderRow = useCallback(
    (customer: Customer) => (
      <ListRow title={customer.name} subtitle={customer.phone} leading={<Avatar name={customer.name} />} onPress={() => onPick(customer)} />
    ),
    [onPick]
  );
  const add = (): void => {
    onClose();
    open('CustomerForm');
  };
  return (
    <RecordList
      items={customers}
      listKey={search}
      renderRow={renderRow}
      empty={<EmptyState icon="person-search" title={t('customerPicker.none')} action={{ label: t('customerPicker.add'), onPress: add }} />}
    />
  );
}

/** The rows come a frame after the sheet, while it is still rising. */
function Picker(props: PickerProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isPainted = useAfterPaint<boolean>(true, false);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('customerPicker.search')} onSearch={setSearch} />
      </View>
      {isPainted && <Matches {...props} search={search} />}
    </>
  );
}

export function CustomerPickerSheet({ visible, ...picker }: PickerProps & { visible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet fixed visible={visible} title={t('customerPicker.title')} onClose={picker.onClose}>
      <Picker {...picker} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm } });
