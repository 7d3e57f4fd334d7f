import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { SearchField } from '../../../components/SearchField';
import { CHANNELS, type Channel } from '../../../domain/vocabulary';
import { channelName } from '../../../utils/followUpText';

interface ListFiltersProps {
  channel: Channel | undefined;
  onChannel: (channel: Channel | undefined) => void;
  onSearch: (text: string) => void;
}

export function ListFilters({ channel, onChannel, onSearch }: ListFiltersProps): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const options = [{ value: undefined, label: t('common:all') }, ...CHANNELS.map(value => ({ value, label: channelName(value) }))];
  return (
    <>
      <SearchField label={t('filter.search')} onSearch={onSearch} />
      <ChipGroup hideLabel scrolls label={t('filter.channel')} options={options} value={channel} onChange={onChannel} />
    </>
  );
}
