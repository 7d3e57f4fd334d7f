import { emailField } from '../../domain/requests/fields';
import { openBackend, type Backend } from '../services/backend';
import { inviteOwner, linkTo, resetTokenFor } from '../services/issuingLinks';
import type { ServerSettings } from '../settings';
import { originOf } from '../startServer';

type Command = (settings: ServerSettings, email: string) => Promise<void>;

const printingLink =
  (purpose: string, makeToken: (backend: Backend, email: string) => Promise<string>): Command =>
  async (settings, typed) => {
    const { data: email, error } = emailField.safeParse(typed);
    if (error) throw new Error(error.issues[0]?.message);
    const backend = await openBackend(settings);
    try {
      const link = linkTo(settings.publicUrl ?? originOf(settings.host, settings.port), await makeToken(backend, email));
      console.log(`This link lets ${email} ${purpose}. It works once, for 7 days:\n${link}`);
    } finally {
      await backend.store.close();
    }
  };

export const printOwnerInvite = printingLink('set up a new business', inviteOwner);
export const printResetLink = printingLink('choose a new password', resetTokenFor);
