// expo-print, expo-sharing and the cache folder, behaving as their native sources say.
import { randomUUID } from 'node:crypto';
import { answeringLate } from './answerLate';
import { nativePause } from './fakePhone';

const CACHE = 'file:///cache';

const fresh = () => ({
  /** The print options that made each file, by its address. */
  files: new Map<string, { html: string }>(),
  shared: [] as { uri: string; html: string; options: object }[],
  /** A test's chance to act, or to fail, in the middle of each step. */
  whilePrinting: async (): Promise<unknown> => undefined,
  whileSharing: async (): Promise<unknown> => undefined,
});

export const pdfOutput: ReturnType<typeof fresh> = (globalThis.fakePdfOutput ??= fresh());

beforeEach(() => void Object.assign(pdfOutput, fresh()));

class Entry {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }
  get exists(): boolean {
    return this.contents().length > 0;
  }
  delete(): void {
    if (!this.exists) throw new Error('The path does not exist');
    for (const uri of this.contents()) pdfOutput.files.delete(uri);
  }
  rename(name: string): void {
    const renamed = this.uri.replace(/[^/]+$/, encodeURIComponent(name));
    if (name.includes('/') || pdfOutput.files.has(renamed)) throw new Error(`Cannot rename to ${name}`);
    pdfOutput.files.set(renamed, pdfOutput.files.get(this.uri));
    this.delete();
    this.uri = renamed;
  }
  private contents(): string[] {
    return [...pdfOutput.files.keys()].filter(uri => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

const mockFileSystem = { Paths: { cache: CACHE }, File: Entry, Directory: Entry };

const print = {
  async printToFileAsync(options) {
    await pdfOutput.whilePrinting();
    const uri = `${CACHE}/Print/${randomUUID()}.pdf`;
    pdfOutput.files.set(uri, options);
    return { uri, numberOfPages: 1 };
  },
};

const sharing = {
  async shareAsync(uri, options) {
    if (!pdfOutput.files.has(uri)) throw new Error('The file cannot be read');
    await pdfOutput.whileSharing();
    pdfOutput.shared.push({ uri, html: pdfOutput.files.get(uri).html, options });
  },
};

const [mockPrint, mockSharing] = [print, sharing].map(module => answeringLate(module, nativePause));

jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-print', () => mockPrint);
jest.mock('expo-sharing', () => mockSharing);
