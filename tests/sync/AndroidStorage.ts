import type { KeyValueStorage } from '../../repositories/storage/NamespacedStorage';

export const MB = 1024 * 1024;
const CURSOR_WINDOW = 2 * MB;

/** AsyncStorage as Android has it: a cap on the total, text kept as UTF-8, and a large value that is stored but never read back. */
export class AndroidStorage implements KeyValueStorage {
  readonly values = new Map<string, Buffer>();
  /** The size of each value written, in order. */
  writes: { key: string; bytes: number }[] = [];

  /** 6 MB is Android's default; the app's config raises it. */
  constructor(public capacity = 6 * MB) {}

  get used(): number {
    return [...this.values].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  /** Every key and value, to search for what should not be there. */
  get text(): string {
    return JSON.stringify(this.dump());
  }

  dump(): Record<string, string> {
    return Object.fromEntries([...this.values].map(([key, value]) => [key, value.toString()]));
  }

  async keys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    const found = keys.map(key => this.values.get(key));
    if (found.some(value => value && value.length > CURSOR_WINDOW)) throw new Error('Row too big to fit into CursorWindow');
    return found.map(value => value?.toString() ?? null);
  }

  async set(key: string, text: string) {
    const value = Buffer.from(text);
    const growth = value.length - (this.values.get(key)?.length ?? -key.length);
    if (this.used + growth > this.capacity) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.values.set(key, value);
    this.writes.push({ key, bytes: value.length });
  }

  async removeMany(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
