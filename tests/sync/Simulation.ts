// Several devices run the real sync code against the real server while faults strike at random.
import type { LocalRecords } from '../../domain/LocalRecords';
import { Refusal } from '../../domain/Refusal';
import type { Write } from '../../domain/writes';
import type { ApiUser } from '../support/ApiUser';
import type { Shop } from '../support/openShop';
import { seededRandom, type Random } from '../support/seededRandom';
import { uniqueValues, type Save } from './randomSaves';
import { answered, lost, TestDevice, type Interference } from './TestDevice';

export interface Participant {
  person: ApiUser;
  device: TestDevice;
  isDeactivated?: boolean;
  /** A form that was opened on these records, in this run of the app, and is not saved yet. */
  openForm?: { shown: LocalRecords; userData: unknown };
}

export interface SavedWrite {
  by: Participant;
  write: Write;
  /** The record as its author saw it. */
  seen: object | undefined;
  /** Missing if the app was killed during the save, which may then be kept or not. */
  key?: string;
  customerId?: string;
}

const DAY = 86_400_000;

/** `SEEDS=500` runs more, from `FIRST_SEED`, and `SEED=17` runs one. */
export function seeds(usualCount: number): number[] {
  if (process.env.SEED) return [Number(process.env.SEED)];
  return Array.from({ length: Number(process.env.SEEDS ?? usualCount) }, (_none, index) => index + Number(process.env.FIRST_SEED ?? 1));
}

export class Simulation {
  readonly random: Random;
  readonly participants: Participant[] = [];
  readonly saved: SavedWrite[] = [];
  /** The idempotency keys of the writes that the server said yes to. */
  readonly acceptedKeys = new Set<string>();
  private readonly values: ReturnType<typeof uniqueValues>;
  /** Requests that the network may deliver once more, much later. */
  private readonly repeats: (() => Promise<Response>)[] = [];
  private isNetworkReliable = true;

  constructor(
    readonly shop: Shop,
    readonly seed: number,
    private readonly time = (): number => Date.now()
  ) {
    const random = seededRandom(seed);
    // Ids belong to one record on a whole server, and a server sees the same seed more than once.
    const salt = shop.business.id.slice(0, 8);
    this.random = { ...random, id: () => random.id().replace(/(?<=^.{24}).{8}/, salt) };
    this.values = uniqueValues(this.random);
  }

  async join(...people: ApiUser[]): Promise<void> {
    for (const person of people) {
      const device = await TestDevice.of(person);
      device.time = this.time;
      device.interfere = this.faultyNetwork(seededRandom(this.seed * 10 + this.participants.length));
      this.participants.push({ person, device });
    }
    this.isNetworkReliable = false;
  }

  openForm(participant: Participant): void {
    const { localRecords, userData } = participant.device;
    if (localRecords) participant.openForm ??= { shown: localRecords, userData };
  }

  /** Saves the open form if there is one, whatever has synced since. */
  async save(by: Participant, saves: Save[]): Promise<void> {
    const { device, openForm } = by;
    by.openForm = undefined;
    if (device.phase !== 'ready') return;
    const shown = openForm?.userData === device.userData ? openForm.shown : device.localRecords;
    const writes = this.random.pick(saves)({ ...this.values, random: this.random, localRecords: shown, now: device.now() });
    if (!writes) return;
    const { queue } = device.userData;
    try {
      const isConfirmed = await device.whileAlive(device.save(...writes));
      const entries = isConfirmed ? queue.entries.slice(-writes.length) : [];
      for (const [index, write] of writes.entries()) {
        const { key, customer } = entries[index] ?? {};
        this.saved.push({ by, write, key, seen: shown[write.kind].get(write.id), customerId: customer?.id });
      }
    } catch (error) {
      // The form says so, and keeps what was typed. A sign-in can also end under an open form.
      const isShownInForm = error instanceof Refusal && ['duplicate_phone', 'has_quotations'].includes(error.answer.code);
      if (!isShownInForm && device.phase === 'ready') throw error;
    }
  }

  async disrupt(participant: Participant): Promise<void> {
    const { random } = this;
    const { device } = participant;
    await random.pick([
      () => (device.online = !device.online),
      () => (device.online = !device.online),
      () => (device.operationsUntilKill = random.below(14)),
      () => (device.operationsUntilKill = random.below(40)),
      () => device.launch(),
      () => (device.clockErrorMs = (random.below(7) - 3) * DAY),
      () => this.repeats.length && random.pick(this.repeats)(),
      () => device.userData && device.needsAttention[0] && device.whileAlive(device.refusedWriteActions.retry(device.needsAttention[0])),
      () => !random.below(3) && device.whileAlive(device.services.session.signOut()).then(() => this.recover(participant)),
    ])();
  }

  /** The owner deactivates a salesperson, taking their customers over, or lets them back in. */
  async toggleAccess(participant: Participant): Promise<void> {
    const { person, isDeactivated = false } = participant;
    await this.shop.owner.call('PATCH', `/users/${person.id}`, { active: isDeactivated });
    participant.isDeactivated = !isDeactivated;
    if (isDeactivated) await person.signInAgain();
  }

  /** Restarts a killed app, and signs in again where that is needed and allowed. */
  async recover(participant: Participant): Promise<void> {
    const { device, person, isDeactivated } = participant;
    const needsSignIn = (): boolean => !isDeactivated && ['signedOut', 'accessRemoved'].includes(device.phase);
    while (!device.isRunning || needsSignIn()) {
      if (!device.isRunning) await device.launch();
      else if (await device.whileAlive(device.signIn(person).catch(() => undefined))) device.online ||= needsSignIn();
    }
  }

  /** The faults stop, everyone is let back in, and all sync until nothing changes. */
  async recoverAndSyncAll(): Promise<void> {
    this.isNetworkReliable = true;
    for (const participant of this.participants) {
      if (participant.isDeactivated) await this.toggleAccess(participant);
      participant.device.operationsUntilKill = Infinity;
      await this.recover(participant);
      // A sign-in that a deactivation ended shows only now.
      await participant.device.reconnect();
      await participant.device.until(() => !participant.device.syncState.error || participant.device.phase !== 'ready');
    }
    for (const participant of [...this.participants, ...this.participants, ...this.participants]) {
      await this.recover(participant);
      await participant.device.sync();
      expect([participant.device.phase, participant.device.syncState.error]).toEqual(['ready', null]);
    }
  }

  private faultyNetwork(random: Random): Interference {
    return async (call, plainSend) => {
      const key = call.headers['idempotency-key'];
      const send = async (headers?: Record<string, string>): Promise<Response> => {
        const response = await plainSend(headers);
        const text = await response.text();
        // A delete that finds its record gone, or quoted, has nothing left to do.
        const isNeedlessDelete = call.method === 'DELETE' && (response.status === 404 || text.includes('has_quotations'));
        if (key && (response.ok || isNeedlessDelete)) this.acceptedKeys.add(key);
        const inBulk = response.ok && call.path === '/sync/writes' ? call.body.writes.slice(0, JSON.parse(text).answers.length) : [];
        for (const { idempotencyKey } of inBulk) this.acceptedKeys.add(idempotencyKey);
        return new Response(text, response);
      };
      const roll = this.isNetworkReliable ? 100 : random.below(100);
      if (roll < 6) return lost();
      if (roll < 14) return send().then(lost);
      if (roll < 18) return (await Promise.all([send(), send()]))[1];
      if (roll < 21) return answered(503, 'unavailable');
      if (roll < 24) return send().then(() => answered(500, 'internal'));
      if (roll < 26) return new Response('<html>Sign in to the hotel’s network</html>');
      if (roll < 31 && call.headers.authorization) return send({ authorization: `${call.headers.authorization}expired` });
      const response = await send();
      if (response.ok && key) this.repeats.push(send);
      return response;
    };
  }
}
