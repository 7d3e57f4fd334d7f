// Several devices run the real sync code against the real server while dice break things.
import type { Activity } from '../../domain/activity';
import { RECORD_KINDS, RECORD_PATHS } from '../../domain/records';
import type { Write } from '../../domain/writes';
import { isHistory } from '../../repositories/finishedRecords';
import { Refusal } from '../../utils/failures';
import type { Colleague } from '../support/Colleague';
import type { Shop } from '../support/openShop';
import { seededDice, type Dice } from '../support/seededRandom';
import { tracer, type FOLLOW_UP_SAVES } from './randomSaves';
import { answered, lost, TestDevice, type Interference } from './TestDevice';

export interface Player {
  person: Colleague;
  device: TestDevice;
}

interface Saved {
  player: Player;
  write: Write;
  /** False if the app was killed during the save, which may then be kept or not. */
  isConfirmed: boolean;
}

const DAY = 86_400_000;

/** `SEEDS=500` runs more, and `SEED=17` runs one. */
export function seeds(usualCount: number): number[] {
  if (process.env.SEED) return [Number(process.env.SEED)];
  return Array.from({ length: Number(process.env.SEEDS ?? usualCount) }, (_none, index) => index + 1);
}

/** How to know a save's entries in the activity log. Each must have exactly one. */
function traceOf({ kind, action, id, body }: Write): ((activity: Activity) => boolean) | null {
  const about = (fits: (activity: Activity) => boolean) => (activity: Activity) => activity.entityId === id && fits(activity);
  if (action === 'create') return about(each => each.action === 'create');
  if (action === 'complete' || action === 'log') return about(({ detail }) => detail.event !== 'reopened' && detail.note === body.outcome);
  if (kind === 'customers' && body?.name)
    return about(({ detail }) => ['edited', 'archived'].includes(detail.event) && detail.label === body.name);
  const isMove = ({ event, dueAt, notApplied, changes }) =>
    notApplied ? changes[0]?.to === body.dueAt : event === 'moved' && dueAt === body.dueAt;
  return body?.dueAt ? about(({ detail }) => isMove(detail)) : null;
}

const keyed = records => Object.fromEntries(records.map(record => [record.id, record]));

export class Simulation {
  readonly dice: Dice;
  readonly players: Player[] = [];
  private readonly saved: Saved[] = [];
  private readonly trace: ReturnType<typeof tracer>;
  /** For each write, the keys under which the server said yes. */
  private readonly acceptedKeys = new Map<string, Set<string>>();
  private readonly echoes: (() => Promise<Response>)[] = [];
  private isCalm = true;

  constructor(
    readonly shop: Shop,
    readonly seed: number
  ) {
    const dice = seededDice(seed);
    // Ids belong to one record on a whole server, and a server sees the same seed more than once.
    const salt = shop.business.id.slice(0, 8);
    this.dice = { ...dice, id: () => dice.id().replace(/(?<=^.{24}).{8}/, salt) };
    this.trace = tracer(this.dice);
  }

  async join(...people: Colleague[]): Promise<void> {
    for (const person of people) {
      const device = await TestDevice.of(person);
      device.interfere = this.faultyLine(seededDice(this.seed * 10 + this.players.length));
      this.players.push({ person, device });
    }
    this.isCalm = false;
  }

  async save(player: Player, saves: typeof FOLLOW_UP_SAVES): Promise<void> {
    const { device } = player;
    if (device.phase !== 'ready') return;
    const writes = this.dice.pick(saves)({ ...this.trace, dice: this.dice, localRecords: device.localRecords, now: device.now() });
    if (!writes) return;
    try {
      const isConfirmed = await device.whileAlive(device.save(...writes));
      this.saved.push(...writes.map(write => ({ player, write, isConfirmed })));
    } catch (error) {
      if (!(error instanceof Refusal && ['duplicate_phone', 'has_quotations'].includes(error.answer.code))) throw error;
    }
  }

  async mishap({ device, person }: Player): Promise<void> {
    const { dice } = this;
    const retryStuck = () => device.stuck[0] && device.whileAlive(device.refusedWrites.retry(device.stuck[0]));
    await dice.pick([
      () => (device.online = !device.online),
      () => (device.online = true),
      () => (device.stepsToLive = dice.below(14)),
      () => (device.stepsToLive = dice.below(40)),
      () => device.launch(),
      () => (device.clockErrorMs = (dice.below(7) - 3) * DAY),
      () => this.echoes.length && dice.pick(this.echoes)(),
      retryStuck,
      () => !dice.below(3) && device.whileAlive(device.services.session.signOut()).then(() => this.revive({ device, person })),
    ])();
  }

  async revive({ device, person }: Player): Promise<void> {
    while (!device.isRunning) await device.launch();
    if (device.phase === 'signedOut') await device.whileAlive(device.signIn(person).catch(() => undefined));
    if (!device.isRunning || device.phase === 'signedOut') {
      device.online = true;
      await this.revive({ device, person });
    }
  }

  /** The line mends, and everyone syncs until nothing moves. */
  async calmDown(): Promise<void> {
    this.isCalm = true;
    for (const player of [...this.players, ...this.players]) {
      player.device.stepsToLive = Infinity;
      await this.revive(player);
      await player.device.reconnect();
      expect(player.device.facts.error).toBeNull();
    }
  }

  async expectEverySaveOnceOrInAttention(): Promise<void> {
    const log = await this.shop.owner.list<Activity>('/activities');
    for (const { player, write, isConfirmed } of this.saved) {
      const stuck = player.device.stuck.flatMap(({ refused, held }) => [refused, ...held]);
      const needsAttention = stuck.some(entry => signature(entry.write) === signature(write));
      const trace = traceOf(write);
      const times = trace ? log.filter(trace).length : Math.min(1, this.acceptedKeys.get(signature(write))?.size ?? 0);
      const allowed = isConfirmed && !needsAttention ? [1] : [0, 1];
      if (!allowed.includes(times)) throw new Error(`Applied ${times} times: ${JSON.stringify(write)}`);
    }
    for (const { device } of this.players) {
      expect(device.facts.unsentCount).toBe(device.stuck.reduce((count, { held }) => count + 1 + held.length, 0));
    }
  }

  /** Judged by the plain list routes, which the app does not use; then again after a restart with no connection. */
  async expectDevicesEqualServer(): Promise<void> {
    const everyone = await this.shop.owner.list<{ id: string }>('/customers');
    for (const { device, person } of this.players) {
      const before = device.localRecords;
      device.online = false;
      await device.launch();
      for (const kind of RECORD_KINDS) {
        const onServer = await person.list<never>(RECORD_PATHS[kind]);
        const held = before[kind];
        const due = onServer.filter(record => !isHistory(record) || held.has(record.id));
        expect(keyed(held.all)).toEqual(keyed(due));
        expect(keyed(device.localRecords[kind].all)).toEqual(keyed(held.all));
      }
      const cached = Object.entries(device.hardware.storage.dump()).filter(([key]) => key.includes('/cache/'));
      const others = everyone.filter(({ id }) => !before.customers.has(id));
      expect(others.filter(({ id }) => cached.some(([, value]) => value.includes(id)))).toEqual([]);
    }
  }

  private faultyLine(dice: Dice): Interference {
    return async (call, plainSend) => {
      const send = async (headers?: Record<string, string>): Promise<Response> => {
        const response = await plainSend(headers);
        const key = call.headers['idempotency-key'];
        // Deleting what is already gone has nothing left to do.
        if (key && (response.ok || (call.method === 'DELETE' && response.status === 404))) this.noteAccepted(call, key);
        const text = await response.text();
        const inRun = response.ok && call.path === '/sync/writes' ? call.body.writes.slice(0, JSON.parse(text).answers.length) : [];
        for (const write of inRun) this.noteAccepted(write, write.idempotencyKey);
        return new Response(text, response);
      };
      const roll = this.isCalm ? 100 : dice.below(100);
      if (roll < 6) return lost();
      if (roll < 14) return send().then(lost);
      if (roll < 18) return (await Promise.all([send(), send()]))[1];
      if (roll < 21) return answered(503, 'unavailable');
      if (roll < 24) return send().then(() => answered(500, 'internal'));
      if (roll < 26) return new Response('<html>Sign in to the hotel’s network</html>');
      if (roll < 31 && call.headers.authorization) return send({ authorization: `${call.headers.authorization}expired` });
      const response = await send();
      if (response.ok && (call.headers['idempotency-key'] || call.path === '/sync/writes')) this.echoes.push(send);
      return response;
    };
  }

  private noteAccepted({ method, path, body }, key: string): void {
    const [, , id, action] = path.split('/');
    const write = signature({ id, action: action ?? method.toLowerCase(), body });
    this.acceptedKeys.set(write, (this.acceptedKeys.get(write) ?? new Set()).add(key));
  }
}

function signature({ id, action, body }): string {
  const { name, outcome, reason, dueAt, status, archived, phone, assignedUserId, discountPercent, rate } = body ?? {};
  return JSON.stringify([
    id,
    action,
    name,
    outcome,
    reason,
    dueAt,
    status,
    archived,
    phone,
    assignedUserId,
    discountPercent,
    rate && Number(rate),
  ]);
}
