import { useRef, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { themedStyles } from '../../contexts/appearance';
import { fillMessage, PLACEHOLDERS, type MessageKind, type MessageValues } from '../../domain/followUps/messages';
import { builtInMessage } from '../../hooks/followUps/useMessageText';
import { RADIUS, SPACE } from '../../utils/designTokens';

interface MessageTextFieldProps {
  control: Control<Record<MessageKind, string>>;
  kind: MessageKind;
  sample: MessageValues;
}

export function MessageTextField({ control, kind, sample }: MessageTextFieldProps): ReactElement {
  const { t } = useTranslation('followUps');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: kind });
  const caret = useRef<number>(undefined);
  const name = t(`messages.names.${kind}`);
  const insert = (placeholder: string): void => {
    const at = caret.current ?? field.value.length;
    caret.current = at + placeholder.length;
    field.onChange(field.value.slice(0, at) + placeholder + field.value.slice(at));
  };
  return (
    <Panel>
      <Column role="group" aria-label={name} gap="sm">
        <TextField
          multiline
          ref={field.ref}
          label={name}
          numberOfLines={5}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSelectionChange={({ nativeEvent }) => (caret.current = nativeEvent.selection.end)}
        />
        <Row wrap gap="none">
          {PLACEHOLDERS[kind]
            .map(word => `{${word}}`)
            .map(placeholder => (
              <ActionButton
                small
                key={placeholder}
                variant="quiet"
                label={placeholder}
                spokenLabel={t('messages.insert', { placeholder })}
                onPress={() => insert(placeholder)}
              />
            ))}
        </Row>
        <Column gap="none" style={styles.preview}>
          <AppText variant="caption" color="muted">
            {t('messages.preview')}
          </AppText>
          <AppText variant="detail">{fillMessage(field.value.trim() || builtInMessage(kind), sample)}</AppText>
        </Column>
        {field.value !== builtInMessage(kind) && (
          <ActionButton small variant="outlined" label={t('messages.reset')} onPress={() => field.onChange(builtInMessage(kind))} />
        )}
      </Column>
    </Panel>
  );
}

const useStyles = themedStyles(palette => ({
  preview: { padding: SPACE.ms, borderRadius: RADIUS.row, backgroundColor: palette.successTint },
}));
