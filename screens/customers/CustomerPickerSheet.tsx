import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { RecordList } from '../../components/RecordList';
import { SearchField } from '../../components/SearchField';
import type { Customer } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCustomerMatches } from '../../hooks/useCustomerMatches';
import { SPACE } from '../../utils/designTokens';

interface PickerProps {
  onPick: (customer: Customer) => void;
  onClose: () => void;
}

function Matches({ onPick, onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const [search, setSearch] = useState('');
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
    <>
      <View style={styles.search}>
        <SearchField label={t('customerPicker.search')} onSearch={setSearch} />
      </View>
      <RecordList
        items={customers}
        listKey={search}
        renderRow={renderRow}
        empty={
          <EmptyState icon="person-search" title={t('customerPicker.none')} action={{ label: t('customerPicker.add'), onPress: add }} />
        }
      />
    </>
  );
}

export function CustomerPickerSheet({ visible, ...picker }: PickerProps & { visible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet fixed visible={visible} title={t('customerPicker.title')} onClose={picker.onClose}>
      <Matches {...picker} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm } });
