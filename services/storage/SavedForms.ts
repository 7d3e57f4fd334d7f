import type { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { appLog } from '../../utils/appLog';
import { parseStored } from '../../utils/parseStored';
import type { OtherTabs } from '../DeviceAdapters';

/** Release 0.1 stored a completion's chosen next follow-up as `step`. */
function upgradedForm(key: string, stored: unknown): unknown {
  if (!key.startsWith('completion:')) return stored;
  const { step, ...form } = stored as { step?: unknown };
  return step ? { plan: step, ...form } : form;
}

/** Half-typed forms. Each has its own stored value, so two browser tabs never overwrite each other's. */
export class SavedForms {
  private readonly values = new Map<string, unknown>();

  constructor(
    private readonly namespace: NamespacedStorage,
    private readonly tabs: OtherTabs
  ) {}

  async restore(): Promise<void> {
    for (const [key, value] of await this.namespace.parsedEntries()) this.values.set(key, upgradedForm(key, value));
  }

  async reread(key: string): Promise<void> {
    const text = await this.namespace.get(key);
    this.values.set(key, parseStored<unknown>(text, undefined));
  }

  readonly read = <Value>(key: string): Value | undefined => this.values.get(key) as Value | undefined;

  readonly write = (key: string, value: unknown): void => {
    if (value === undefined) return this.clear(key);
    this.values.set(key, value);
    this.announce(key, this.namespace.set(key, JSON.stringify(value)));
  };

  readonly clear = (key: string): void => {
    if (this.values.delete(key)) this.announce(key, this.namespace.remove([key]));
  };

  private announce(key: string, storing: Promise<void>): void {
    storing.then(
      () => this.tabs.broadcast({ about: 'form', key }),
      (error: unknown) => appLog.warn('A half-typed form could not be stored', error)
    );
  }
}
