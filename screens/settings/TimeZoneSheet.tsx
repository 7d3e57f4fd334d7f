import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { RecordList } from '../../components/RecordList';
import { SearchField } from '../../components/SearchField';
import { fieldNames } from '../../locales/en/validation';
import { SPACE } from '../../utils/designTokens';
import { joinWithDots } from '../../utils/displayFormats';
import { listedTimeZone, matchingTimeZones, showTimeZone, timeZoneChoices, type TimeZoneChoice } from '../account/businessTimeZones';

interface TimeZoneSheetProps {
  value: string;
  country: string;
  onPick: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ value, country, onPick, onClose }: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'timeZone' });
  const [search, setSearch] = useState('');
  const choices = useMemo(() => timeZoneChoices(country), [country]);
  const matches = useMemo(() => matchingTimeZones(choices, search), [choices, search]);
  const renderRow = useCallback(
    ({ id, countryNames, offset }: TimeZoneChoice) => (
      <ListRow
        title={showTimeZone(id)}
        subtitle={joinWithDots(t('offset', { offset }), countryNames)}
        trailing={id === listedTimeZone(value) && <Icon name="check" color="primary" />}
        onPress={() => onPick(id)}
      />
    ),
    [t, value, onPick]
  );
  return (
    <BottomSheet fixed title={fieldNames.timeZone} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={t('search')} onSearch={setSearch} />
      </View>
      <RecordList
        items={matches}
        listKey={search}
        renderRow={renderRow}
        empty={<EmptyState icon="search-off" title={t('none')} message={t('noneMessage')} />}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm } });
