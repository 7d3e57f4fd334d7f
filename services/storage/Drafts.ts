import type { Shelf } from '../../repositories/Shelf';
import { appLog } from '../../utils/appLog';
import type { OtherTabs } from '../DevicePorts';

/** Half-typed forms. Each has its own stored value, so two browser tabs never overwrite each other's. */
export class Drafts {
  private readonly values = new Map<string, unknown>();

  constructor(
    private readonly shelf: Shelf,
    private readonly tabs: OtherTabs
  ) {}

  async restore(): Promise<void> {
    for (const [key, value] of await this.shelf.parsedEntries()) this.values.set(key, value);
  }

  async reread(key: string): Promise<void> {
    const text = await this.shelf.get(key);
    this.values.set(key, text && JSON.parse(text));
  }

  readonly read = <Value>(key: string): Value | undefined => this.values.get(key) as Value | undefined;

  readonly write = (key: string, value: unknown): void => {
    if (value === undefined) return this.clear(key);
    this.values.set(key, value);
    this.announce(key, this.shelf.set(key, JSON.stringify(value)));
  };

  readonly clear = (key: string): void => {
    if (this.values.delete(key)) this.announce(key, this.shelf.remove([key]));
  };

  private announce(key: string, storing: Promise<void>): void {
    storing.then(
      () => this.tabs.tell({ about: 'draft', key }),
      (error: unknown) => appLog.warn('A draft could not be stored', error)
    );
  }
}
