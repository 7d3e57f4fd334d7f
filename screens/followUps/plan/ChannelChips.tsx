import type { ReactElement } from 'react';
import { ChipGroup, type ChipGroupProps } from '../../../components/ChipGroup';
import { CHANNELS, type Channel } from '../../../domain/vocabulary';
import { channelName } from '../../../utils/followUpText';
import { CHANNEL_ICONS } from '../channelIcons';

export function ChannelChips(props: Omit<ChipGroupProps<Channel>, 'options'>): ReactElement {
  const options = CHANNELS.map(channel => ({ value: channel, label: channelName(channel), icon: CHANNEL_ICONS[channel] }));
  return <ChipGroup hideLabel grow square options={options} {...props} />;
}
