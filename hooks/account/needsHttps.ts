import { Platform } from 'react-native';
import { RuleError } from '../../domain/RuleError';
import { i18next } from '../../locales/i18n';
import { Unreachable } from '../../utils/failures';

/** What iOS counts as the local network: a number, a name with no dot, or one that ends in .local. */
const LOCAL_HOST = /^[\d.]+$|^[^.]+$|\.local$/;

function isBlockedAsPlainHttp(serverUrl: string): boolean {
  const { protocol, hostname } = new URL(serverUrl);
  if (protocol !== 'http:') return false;
  return Platform.OS === 'android' ? !__DEV__ : Platform.OS === 'ios' && !LOCAL_HOST.test(hostname);
}

/** A phone reports a plain-HTTP call that it blocked just as it reports a lost signal. */
export const explainingHttps =
  <Request, Answer>(call: (serverUrl: string, request: Request) => Promise<Answer>) =>
  (serverUrl: string, request: Request): Promise<Answer> =>
    call(serverUrl, request).catch((error: unknown) => {
      const isBlocked = error instanceof Unreachable && isBlockedAsPlainHttp(serverUrl);
      throw isBlocked ? new RuleError('server', i18next.t('account:signIn.needsHttps', { server: serverUrl })) : error;
    });
