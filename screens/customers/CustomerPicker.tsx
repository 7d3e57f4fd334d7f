import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/SearchField';
import { useIsPainted } from '../../components/useIsPainted';
import type { Customer } from '../../domain/records';
import { SPACE } from '../../utils/designTokens';
import { CustomerChoices } from './CustomerChoices';

interface CustomerPickerProps {
  onPick: (customer: Customer) => void;
  onAdd: (searched: string) => void;
}

/** The rows come a frame after the sheet, while it is still rising. */
export function CustomerPicker({ onPick, onAdd }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isPainted = useIsPainted();
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('customerPicker.search')} onSearch={setSearch} />
      </View>
      {isPainted && <CustomerChoices search={search} onPick={onPick} onAdd={() => onAdd(search)} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm } });
