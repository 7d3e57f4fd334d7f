import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Row } from '../../components/Stack';
import { useCallOrMessage, type ContactTarget } from '../../hooks/followUps/useCallOrMessage';

const WAYS = [
  ['call', 'call'],
  ['whatsapp', 'chat'],
  ['sms', 'sms'],
] as const;

interface ContactButtonsProps extends ContactTarget {
  /** Makes Call the screen's main action. */
  prominent?: boolean;
  onChosen?: () => void;
}

export function ContactButtons({ prominent, onChosen, ...target }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation('followUps');
  const contact = useCallOrMessage();
  return (
    <Row wrap>
      {WAYS.map(([way, icon]) => (
        <ActionButton
          grow
          small
          key={way}
          variant={prominent && way === 'call' ? 'primary' : 'tonal'}
          icon={icon}
          label={t(`contact.${way}`)}
          onPress={() => {
            onChosen?.();
            contact(target, way);
          }}
        />
      ))}
    </Row>
  );
}
