import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process`, and only the real one can change the zone that Date uses.
const { env } = runInThisContext('process');
const machineZone = env.TZ;

/** Moves the phone to a time zone until the end of the test. */
export function setPhoneZone(zone: string): void {
  env.TZ = zone;
}

/** Moves the phone to a zone where it is about noon, so that the test meets neither midnight nor the morning reminder. */
export function setPhoneZoneToNoon(): void {
  const hoursBehind = new Date().getUTCHours() - 12;
  setPhoneZone(`Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`);
}

afterEach(() => {
  if (machineZone === undefined) delete env.TZ;
  else env.TZ = machineZone;
});
