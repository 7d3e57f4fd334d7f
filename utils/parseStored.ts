import { appLog } from './appLog';

/** Stored JSON, or `fallback` if there is none or it is damaged. */
export function parseStored<Value>(text: string | undefined, fallback: Value): Value {
  try {
    return text ? (JSON.parse(text) as Value) : fallback;
  } catch (error) {
    appLog.warn('A stored value could not be read', error);
    return fallback;
  }
}
