// NetInfo, and a fetch that reaches the test's real server.
import { runInThisContext } from 'node:vm';
import { Platform } from 'react-native';
import { nativePause, phone } from './fakePhone';

const mockNetInfo = {
  configure: () => undefined,
  addEventListener(listener) {
    phone.connectivityListeners.add(listener);
    void nativePause().then(() => phone.connectivityListeners.has(listener) && listener({ isConnected: phone.isConnected }));
    return () => phone.connectivityListeners.delete(listener);
  },
};
jest.mock('@react-native-community/netinfo', () => mockNetInfo);

// The preset's fetch is a stub, so Node's is borrowed from outside the sandbox.
const nodeFetch: typeof fetch = runInThisContext('fetch');
const NodeResponse: typeof Response = runInThisContext('Response');
const failure = () => new TypeError('Network request failed');

/** Android reports a body that was cut off as complete (NativeResponse.kt). */
async function cutBody(response: Response): Promise<Blob> {
  const whole = await response.blob();
  if (Platform.OS === 'ios') throw failure();
  return whole.slice(0, Math.floor(whole.size / 2), whole.type);
}

async function appFetch(address: string, request: RequestInit): Promise<Response> {
  await nativePause();
  const isBlockedAsPlainHttp = Platform.OS === 'android' && !__DEV__ && address.startsWith('http:');
  if (!phone.isConnected || isBlockedAsPlainHttp) throw failure();
  phone.requests.push(`${request.method} ${new URL(address).pathname}`);
  if (phone.gatewayStatus) return NodeResponse.json({ code: 'unauthenticated', message: 'Sign in' }, { status: phone.gatewayStatus });
  const response = await nodeFetch(address, request);
  await nativePause();
  if (!phone.cutsPictures || !response.headers.get('content-type')?.startsWith('image/')) return response;
  return { ok: true, status: 200, headers: response.headers, blob: () => cutBody(response) };
}

// The app's calls all carry a time-out signal, and those that a test makes as a colleague do not.
const phoneFetch = (address, request) => (request?.signal ? appFetch : nodeFetch)(address, request);
Object.defineProperty(globalThis, 'fetch', { value: phoneFetch, configurable: true, writable: true });

// The preset's FileReader never answers.
class BlobReader {
  readAsDataURL(blob: Blob) {
    void blob.arrayBuffer().then(bytes => {
      this.result = `data:${blob.type};base64,${Buffer.from(bytes).toString('base64')}`;
      this.onload();
    });
  }
}
Object.defineProperty(globalThis, 'FileReader', { value: BlobReader, configurable: true, writable: true });
