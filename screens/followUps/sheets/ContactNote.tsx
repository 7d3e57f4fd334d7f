import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { TextField } from '../../../components/TextField';
import type { TextBinding } from '../../../hooks/followUps/useSheetForm';
import { writeFieldNames } from '../../../locales/en/writes';

interface ContactNoteProps {
  note: TextBinding;
  hasOtherPhone: boolean;
  isAdding: boolean;
  onAdd: () => void;
  otherPhone: TextBinding;
  otherPhoneName: TextBinding;
}

/** The note, and beside it a place for the "call my husband on…" that would otherwise end up in it as dead text. */
export function ContactNote({ note, hasOtherPhone, isAdding, onAdd, otherPhone, otherPhoneName }: ContactNoteProps): ReactElement {
  const { t } = useTranslation('followUps');
  const showsNumber = isAdding || !!otherPhone.value || !!otherPhoneName.value;
  return (
    <>
      <Row style={styles.note}>
        <TextField fill multiline label={t('completion.note')} {...note} />
        {!showsNumber && !hasOtherPhone && (
          <Tappable aria-label={t('completion.addNumber')} onPress={onAdd} style={styles.add}>
            <Icon name="person-add-alt" color="primary" />
            <AppText variant="caption" color="primary" maxFontSizeMultiplier={1.3}>
              {t('completion.number')}
            </AppText>
          </Tappable>
        )}
      </Row>
      {showsNumber && (
        <Row top>
          <TextField fill label={writeFieldNames.otherPhone} inputMode="tel" autoFocus={isAdding} {...otherPhone} />
          <TextField fill label={writeFieldNames.otherPhoneName} placeholder={t('completion.numberNameExample')} {...otherPhoneName} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-end' },
  add: { minHeight: 64, minWidth: 52, alignItems: 'center', justifyContent: 'center' },
});
