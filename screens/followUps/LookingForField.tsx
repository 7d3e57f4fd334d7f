import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import type { FirstFollowUp } from '../../hooks/followUps/useFirstFollowUp';

/** Becomes the first follow-up's purpose, so it goes when that is switched off. */
export function LookingForField({ wanted, lookingFor, lookingForError, onLookingFor }: FirstFollowUp): ReactElement | null {
  const { t } = useTranslation('followUps');
  if (!wanted) return null;
  return (
    <TextField
      label={t('first.lookingFor')}
      placeholder={t('first.example')}
      value={lookingFor}
      error={lookingForError}
      onChangeText={onLookingFor}
    />
  );
}
