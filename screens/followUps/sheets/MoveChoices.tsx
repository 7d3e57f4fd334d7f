import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { steady } from '../../../components/steady';

const ICONS = {
  hour: 'schedule',
  restOfToday: 'today',
  tomorrow: 'wb-sunny',
  threeDays: 'date-range',
  week: 'next-week',
  pick: 'edit-calendar',
} satisfies Record<string, IconName>;

export interface MoveChoice {
  name: keyof typeof ICONS;
  /** The time that a tap will save. */
  spelledOut?: string;
  onPress: () => void;
}

const Choice = steady('onPress', function Choice({ name, spelledOut, onPress }: MoveChoice): ReactElement {
  const { t } = useTranslation('followUps');
  return (
    <ListRow
      flat
      title={t(`when.${name}`)}
      subtitle={spelledOut}
      leading={<Avatar icon={ICONS[name]} />}
      trailing={null}
      onPress={onPress}
    />
  );
});

export function MoveChoices({ choices }: { choices: readonly MoveChoice[] }): ReactElement {
  return (
    <Panel flush>
      {choices.map(choice => (
        <Choice key={choice.name} {...choice} />
      ))}
    </Panel>
  );
}
