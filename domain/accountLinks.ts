// Invite and reset links, and the server address that they carry.
export interface AccountLink {
  serverUrl: string;
  token: string;
}

const APP_LINK = 'tilesales://invite';
const WEB_LINK_PATH = /^\/app\/invite\/?$/;
const MAX_LENGTH = 4_000;

/** The origin of an address as typed or pasted. HTTPS unless it says otherwise. */
export function readServerAddress(typed: string): string | null {
  const text = typed.trim();
  const address = text.includes('://') ? text : `https://${text}`;
  if (text.length > MAX_LENGTH || /\s/.test(text) || !URL.canParse(address)) return null;
  const { protocol, username, password, host } = new URL(address);
  // "https://shop.example@other.example" looks like one server and leads to another.
  return /^https?:$/.test(protocol) && !username && !password ? `${protocol}//${host}` : null;
}

/** Finds a web or app link in any text, such as the whole message that it came in. */
export function readAccountLink(text: string): AccountLink | null {
  const [found = ''] = /(?:https?|tilesales):\/\/\S*token=\S*[\w-]/i.exec(text.slice(0, MAX_LENGTH)) ?? [];
  if (!URL.canParse(found)) return null;
  const { pathname, searchParams } = new URL(found);
  const webAddress = WEB_LINK_PATH.test(pathname) ? found : '';
  const serverUrl = readServerAddress(found.startsWith(APP_LINK) ? (searchParams.get('server') ?? '') : webAddress);
  const token = searchParams.get('token');
  return serverUrl && token ? { serverUrl, token } : null;
}

export const appLinkFor = ({ serverUrl, token }: AccountLink): string => `${APP_LINK}?${new URLSearchParams({ server: serverUrl, token })}`;
