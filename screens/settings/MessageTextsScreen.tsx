import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { FormPage } from '../../components/FormPage';
import { MESSAGE_KINDS, unknownPlaceholder, type MessageKind } from '../../domain/followUps/messages';
import { LIMITS } from '../../domain/limits';
import { defaultValidUntil, quotationNumber } from '../../domain/quotationStatus';
import { optionalText } from '../../domain/requests/fields';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { builtInMessage, messageValues } from '../../hooks/followUps/useMessageText';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useBusinessEdit } from '../../hooks/team/useBusinessEdit';
import { writeFieldNames } from '../../locales/en/writes';
import { i18next } from '../../locales/i18n';
import { MessageTextField } from './MessageTextField';

const SAMPLE_TOTAL = '16992';

const forEachKind = <Value,>(valueOf: (kind: MessageKind) => Value): Record<MessageKind, Value> => ({
  thanks: valueOf('thanks'),
  quotation: valueOf('quotation'),
  unreachable: valueOf('unreachable'),
});

const messageField = (kind: MessageKind): z.ZodString =>
  z.string().superRefine((text, context) => {
    const placeholder = unknownPlaceholder(text, kind);
    const tooLong = optionalText(writeFieldNames.messageText, LIMITS.messageText).safeParse(text).error?.issues[0]?.message;
    const message = tooLong ?? (placeholder && i18next.t('followUps:messages.unknown', { placeholder }));
    if (message) context.addIssue({ code: 'custom', message });
  });

const resolver = zodResolver(z.object(forEachKind(messageField)));

// The built-in text is stored as null, so that it follows the app.
const asStored = (text: string, kind: MessageKind): string | null => (text.trim() === builtInMessage(kind) ? null : text.trim() || null);

export function MessageTextsScreen(): ReactElement {
  const { t } = useTranslation('followUps');
  const { back } = useAppNavigation();
  const { seen: business, saveChanges } = useBusinessEdit();
  const me = useLocalRecords(localRecords => localRecords.me);
  const form = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: forEachKind(kind => business.messageTexts[kind] ?? builtInMessage(kind)),
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const saving = useFormSubmit(form, texts =>
    saveChanges({ messageTexts: forEachKind(kind => asStored(texts[kind], kind)) })
      .then(allowLeaving)
      .then(back)
  );
  const number = quotationNumber(business.quotePrefix, business.nextQuoteNo);
  const quotation = { number, version: 1, total: SAMPLE_TOTAL, validUntil: defaultValidUntil(useToday()) };
  const sample = messageValues({ me, business }, t('messages.sampleCustomer'), quotation);
  return (
    <FormPage title={t('messages.title')} {...saving}>
      <AppText color="muted">{t('messages.hint')}</AppText>
      {MESSAGE_KINDS.map(kind => (
        <MessageTextField key={kind} control={form.control} kind={kind} sample={sample} />
      ))}
    </FormPage>
  );
}
