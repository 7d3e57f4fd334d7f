import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { TextField } from '../../components/TextField';
import { readAccountLink, type AccountLink } from '../../domain/accountLinks';
import { VERBATIM } from './CredentialFields';

export function PasteLinkSheet({ onLink, onClose }: { onLink: (link: AccountLink) => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const use = (): void => {
    const link = readAccountLink(text);
    if (link) onLink(link);
    else setError(t('link.notALink'));
  };
  return (
    <BottomSheet title={t('link.paste')} onClose={onClose} footer={<ActionButton label={t('link.continue')} onPress={use} />}>
      <TextField
        label={t('link.field')}
        hint={t('link.fieldHint')}
        error={error}
        value={text}
        onChangeText={setText}
        multiline
        {...VERBATIM}
      />
    </BottomSheet>
  );
}
