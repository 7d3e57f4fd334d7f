import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../components/MenuRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Panel } from '../../../components/Panel';
import type { Customer } from '../../../domain/records';
import type { PhoneChoice } from '../../../stores/followUpSheets';

interface PickNumberSheetProps {
  customer: Customer;
  isCall: boolean;
  onPick: (number: PhoneChoice) => void;
  onClose: () => void;
}

export function PickNumberSheet({ customer, isCall, onPick, onClose }: PickNumberSheetProps): ReactElement {
  const { t } = useTranslation('followUps');
  const numbers = [
    { name: customer.name, phone: customer.phone, e164: customer.phoneE164 },
    { name: customer.otherPhoneName ?? t('contact.otherNumber'), phone: customer.otherPhone ?? '', e164: customer.otherPhoneE164 ?? '' },
  ];
  return (
    <BottomSheet title={t(isCall ? 'contact.whichToCall' : 'contact.whichToMessage')} onClose={onClose}>
      <Panel flush>
        {numbers.map(({ name, ...number }, index) => (
          <MenuRow
            key={index}
            icon={isCall ? 'call' : 'chat'}
            title={name}
            subtitle={number.phone}
            onPress={() => {
              onClose();
              onPick(number);
            }}
          />
        ))}
      </Panel>
    </BottomSheet>
  );
}
