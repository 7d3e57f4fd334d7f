import { appLog } from '../../utils/appLog';
import { StorageFailure } from '../../utils/failures';
import { newId } from '../../utils/newId';
import { serialRunner } from '../../utils/serialRunner';

/** AsyncStorage on a phone, IndexedDB in a browser. Only the write of a single key is taken to be atomic. */
export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<(string | null | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Leads every key. A release that changes what is stored raises it, and carries queues and saved forms over. */
export const STORAGE_FORMAT = 'v1';

// Android cannot read back a value much over 2 MB. At three bytes a character, a part stays under 1 MB.
const PART_LENGTH = 300_000;
const PART_MARK = '#part#';
const SPLIT_MARK = '#split#';

function split(value: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < value.length;) {
    // Half of a surrogate pair would not survive the trip through UTF-8.
    const end = start + PART_LENGTH - (/[\ud800-\udbff]/.test(value.charAt(start + PART_LENGTH - 1)) ? 1 : 0);
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}

/** The device's storage under one key prefix, for JSON text of any size. Calls take effect in the order made. */
export class NamespacedStorage {
  private readonly prefix: string;
  private readonly partKeys = new Map<string, string[]>();
  private readonly runInOrder = serialRunner();
  private closed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    name: string
  ) {
    this.prefix = `${STORAGE_FORMAT}/${name}/`;
  }

  get(key: string): Promise<string | undefined> {
    return this.use(async () => (await this.read([key]))[0]?.[1]);
  }

  entries(keyStart = ''): Promise<[string, string][]> {
    return this.use(async () => {
      const keys = (await this.ownKeys(keyStart)).filter(key => !key.includes(PART_MARK));
      return this.read(keys.map(key => key.slice(this.prefix.length)).sort());
    });
  }

  /** A damaged value is left where it is and passed over, so that it cannot lock its user out of the rest. */
  async parsedEntries<Value>(): Promise<[string, Value][]> {
    return (await this.entries()).flatMap(([key, text]): [string, Value][] => {
      try {
        return [[key, JSON.parse(text) as Value]];
      } catch (error) {
        appLog.warn('A stored value could not be read', error);
        return [];
      }
    });
  }

  /** A long value's parts go first, under new keys, so that a kill midway leaves the old value whole. */
  set(key: string, value: string): Promise<void> {
    return this.use(async () => {
      const fullKey = this.prefix + key;
      const parts = value.length > PART_LENGTH ? split(value).map(text => ({ text, key: fullKey + PART_MARK + newId() })) : [];
      const partKeys = parts.map(part => part.key);
      try {
        for (const part of parts) await this.storage.set(part.key, part.text);
        await this.storage.set(fullKey, parts.length ? SPLIT_MARK + JSON.stringify(partKeys) : value);
      } catch (error) {
        await this.drop(partKeys);
        throw error;
      }
      const replaced = this.partKeys.get(key) ?? [];
      this.partKeys.set(key, partKeys);
      await this.drop(replaced);
    });
  }

  remove(keys: string[]): Promise<void> {
    return this.use(async () => {
      await this.drop(keys.map(key => this.prefix + key));
      await this.drop(keys.flatMap(key => this.partKeys.get(key) ?? []));
      for (const key of keys) this.partKeys.delete(key);
    });
  }

  /** Lets the calls already made finish, and refuses any more. */
  close(): Promise<void> {
    this.closed = true;
    return this.runInOrder(() => Promise.resolve());
  }

  destroy(): Promise<void> {
    this.closed = true;
    return this.runInOrder(async () => this.drop(await this.ownKeys('')));
  }

  private async use<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.closed) throw new StorageFailure();
    return this.runInOrder(task).catch((cause: unknown) => Promise.reject(new StorageFailure(cause)));
  }

  private async ownKeys(keyStart: string): Promise<string[]> {
    return (await this.storage.keys()).filter(key => key.startsWith(this.prefix + keyStart));
  }

  private async drop(fullKeys: string[]): Promise<void> {
    if (fullKeys.length) await this.storage.removeMany(fullKeys);
  }

  private async read(keys: string[]): Promise<[string, string][]> {
    const values = keys.length ? await this.storage.getMany(keys.map(key => this.prefix + key)) : [];
    const found: [string, string][] = [];
    for (const [index, key] of keys.entries()) {
      const stored = values[index];
      const value = stored?.startsWith(SPLIT_MARK) ? await this.joined(key, stored) : stored;
      if (value != null) found.push([key, value]);
    }
    return found;
  }

  private async joined(key: string, head: string): Promise<string | undefined> {
    const partKeys = JSON.parse(head.slice(SPLIT_MARK.length)) as string[];
    this.partKeys.set(key, partKeys);
    const parts = await this.storage.getMany(partKeys);
    return parts.every(part => part != null) ? parts.join('') : undefined;
  }
}
