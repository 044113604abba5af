import {
  COMPANY,
  cursorOf,
  LIMITS,
  type Change,
  type Drawing,
  type PullReply,
} from '@repair-record/core';
import { ApiError, hasCode } from '../api/ApiError';
import { lookupIn } from './replica/lostRows';
import type { Replica } from './replica/Replica';
import type { Answer, Queued } from './replica/types';
import type { Transport } from './transport';

/** In characters of JSON. Small enough to get through on a weak signal. */
const BATCH_SIZE = 400_000;

/** After a start, larger downloads ahead of need leave the line to what the member opens first. */
const QUIET = { ms: 6000, plots: 1000 };

const toChange = ({ order, ...change }: Queued) => change as Change;

/** Exchanges changes between a replica and the server, one round at a time. */
export class SyncEngine {
  private running: Promise<unknown> = Promise.resolve();
  private next: Promise<{ refused: number }> | undefined;
  private quietUntil: number | undefined;
  /** Properties that were whole before a download that is now part done. */
  private readonly updating = new Set<string>();
  private stopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly transport: Transport,
    private readonly quietMs = QUIET.ms,
  ) {}

  /** Resolves after a round that began after this call, with how many changes it had refused. */
  sync(): Promise<{ refused: number }> {
    if (this.next) return this.next;
    this.next = this.running.then(() => {
      this.next = undefined;
      return this.round();
    });
    // What a download ahead of need leaves undone, the next one takes up.
    this.running = this.next.then(() => this.downloadAhead()).catch(() => undefined);
    return this.next;
  }

  /** Resolves once the downloads that follow a round have ended too. */
  async idle(): Promise<void> {
    await this.running;
  }

  /** A reply that is still on its way is ignored. */
  stop(): void {
    this.stopped = true;
  }

  private async round(): Promise<{ refused: number }> {
    const { replica } = this;
    const { holdings, rows } = replica;
    const refusedBefore = new Set(replica.refused());
    await replica.flush();
    await replica.adoptForeignChanges();
    await this.pushAll().catch((error: unknown) => {
      if (!hasCode(error, 'new-epoch')) throw error;
    });
    await this.pullCompany();
    replica.intake.retryRestored();
    // A restored server takes nothing until it has been pulled from.
    if (await this.pushAll()) await this.pullCompany();
    await holdings.loadInUse();
    await this.download(() => {
      const inUse = holdings.inUse();
      return holdings
        .behind()
        .find((id) => inUse.includes(id) || rows.isComplete(id) || this.updating.has(id));
    });
    await holdings.tidy();
    replica.markSynced();
    replica.publish();
    await replica.flush();
    return { refused: replica.refused().filter((refusal) => !refusedBefore.has(refusal)).length };
  }

  /** Fetches the other properties that belong on the device, until the next round is due. */
  private async downloadAhead(): Promise<void> {
    const { holdings, rows } = this.replica;
    this.quietUntil ??= performance.now() + this.quietMs;
    const counts = holdings
      .behind()
      .flatMap((id) => Object.values(rows.summaryOf(id)?.plots ?? {}));
    const plots = counts.flatMap(Object.values<number>).reduce((sum, count) => sum + count, 0);
    if (plots > QUIET.plots && performance.now() < this.quietUntil) return;
    await this.download(() => (this.next ? undefined : holdings.behind()[0]));
  }

  /** Chooses again when a round is asked for, as it is when a property has just been opened. */
  private async download(choose: () => string | undefined): Promise<void> {
    for (let scope = choose(); scope; scope = choose()) {
      do await this.pullPage(scope);
      while (!this.next && this.replica.rows.isBehind(scope));
      await this.pushAll();
    }
  }

  private async pullCompany(): Promise<void> {
    do await this.pullPage(COMPANY);
    while (!this.replica.downloaded);
  }

  private async pullPage(scope: string): Promise<void> {
    const { replica } = this;
    const { epoch, seq, complete } = replica.rows.logOf(scope).position;
    const page = await this.call(() => this.transport.pull(scope, cursorOf(epoch, seq)));
    if (replica.rows.isFromAnotherEpoch(page.epoch)) return this.recover();
    if (!page.more) this.updating.delete(scope);
    else if (complete) this.updating.add(scope);
    replica.takeAuthors(page);
    // Screens hear when a download begins and ends, and are not redrawn for each page between.
    if (replica.intake.takePage(scope, seq, page) && (complete || !page.more)) replica.publish();
  }

  /** The company's rows are replaced last, since their epoch is what lets a push through. */
  private async recover(): Promise<void> {
    const { rows, holdings, intake, publish } = this.replica;
    const company = await this.pullWhole(COMPANY);
    const companyRow = lookupIn(company.changes);
    for (const log of rows.propertyLogs()) {
      if ([company.epoch, ''].includes(log.position.epoch)) continue;
      const release = holdings.use(log.scope);
      try {
        await holdings.load(log.scope);
        intake.takeRestored(log, await this.pullWhole(log.scope), companyRow);
      } finally {
        release();
      }
      holdings.unloadUnused();
    }
    intake.takeRestored(rows.company, company, companyRow);
    publish();
  }

  private async pullWhole(scope: string): Promise<PullReply> {
    const pages: PullReply[] = [];
    while (pages.at(-1)?.more ?? true) {
      const page = await this.call(() => this.transport.pull(scope, pages.at(-1)?.cursor ?? ''));
      if (page.epoch !== pages[0]?.epoch) pages.length = 0;
      pages.push(page);
    }
    const changes = pages.flatMap((page) => page.changes);
    const summaries = pages.flatMap((page) => page.summaries ?? []);
    return { ...pages[pages.length - 1], changes, summaries };
  }

  /** Resolves with whether there was anything to send. */
  private async pushAll(): Promise<boolean> {
    if (this.replica.waiting === 0) return false;
    // Storage that cannot be read must not keep the changes from the server.
    await this.replica.holdings.loadInUse().catch(() => undefined);
    for (let batch = this.nextBatch(); batch.length > 0; batch = this.nextBatch()) {
      for (const { entity, payload, resent } of batch) {
        if (resent && entity === 'drawing' && !payload.deleted) {
          await this.transport.restoreImage(payload as Drawing);
        }
      }
      await this.push(batch);
    }
    return true;
  }

  private nextBatch(): Queued[] {
    const batch: Queued[] = [];
    let size = 0;
    for (const change of this.replica.unsent()) {
      size += JSON.stringify(change).length;
      if (batch.length === LIMITS.changesPerPush || (batch.length > 0 && size > BATCH_SIZE)) break;
      batch.push(change);
    }
    return batch;
  }

  private async push(batch: Queued[]): Promise<void> {
    const { rows, intake, publish } = this.replica;
    const request = {
      changes: batch.map(toChange),
      epoch: rows.company.position.epoch || undefined,
    };
    let answers: Answer[];
    try {
      const { results } = await this.call(() => this.transport.push(request));
      const byId = new Map(results.map((result) => [result.id, result]));
      answers = batch.map((change) => {
        const result = byId.get(change.id);
        if (!result) throw new ApiError('server-error');
        return { ...result, change };
      });
    } catch (error) {
      if (!hasCode(error, 'too-large')) throw error;
      if (batch.length > 1) {
        await this.push(batch.slice(0, batch.length >> 1));
        return this.push(batch.slice(batch.length >> 1));
      }
      answers = batch.map((change) => ({ change, status: 'rejected', reason: 'too-large' }));
    }
    intake.takeAnswers(answers);
    publish();
  }

  private async call<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    // The last reply is stored while this one travels, so that writes never pile up.
    const stored = this.replica.flush();
    const reply = this.stopped ? undefined : await request();
    await stored;
    if (reply === undefined || this.stopped) throw new ApiError('signed-out');
    return reply;
  }
}
