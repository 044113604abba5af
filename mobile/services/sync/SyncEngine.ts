import { LIMITS, type Change, type Drawing, type PullReply } from '@repair-record/core';
import { ApiError, hasCode } from '../api/ApiError';
import type { Answer, Replica } from './replica/Replica';
import type { Queued } from './replica/types';
import type { Transport } from './transport';

/** In characters of JSON. Small enough to get through on a weak signal. */
const BATCH_SIZE = 400_000;

const toChange = ({ id, entity, payload, resent }: Queued) =>
  ({ id, entity, payload, resent }) as Change;

/** Exchanges changes between a replica and the server, one round at a time. */
export class SyncEngine {
  private running: Promise<unknown> = Promise.resolve();
  private next: Promise<{ refused: number }> | undefined;
  private stopped = false;

  constructor(
    private readonly replica: Replica,
    private readonly transport: Transport,
  ) {}

  /** Resolves after a round that began after this call, with how many changes it had refused. */
  sync(): Promise<{ refused: number }> {
    this.next ??= this.running.then(() => {
      this.next = undefined;
      return this.round();
    });
    this.running = this.next.catch(() => undefined);
    return this.next;
  }

  /** A reply that is still on its way is ignored. */
  stop(): void {
    this.stopped = true;
  }

  private async round(): Promise<{ refused: number }> {
    const { replica } = this;
    const refusedBefore = new Set(replica.refused());
    await replica.flush();
    await replica.adoptForeignChanges();
    await this.pushAll().catch((error: unknown) => {
      if (!hasCode(error, 'new-epoch')) throw error;
    });
    await this.pull();
    // A restored server takes nothing until it has been pulled from.
    await this.pushAll();
    replica.markSynced();
    await replica.flush();
    return { refused: replica.refused().filter((refusal) => !refusedBefore.has(refusal)).length };
  }

  private async pull(): Promise<void> {
    const { replica } = this;
    for (let more = true; more;) {
      const { cursor, epoch } = replica.position;
      const page = await this.call(() => this.transport.pull(cursor));
      const restored = epoch !== null && page.epoch !== epoch;
      if (restored) replica.takeRestored(await this.pullRest(page));
      else replica.takePage(page);
      more = page.more && !restored;
    }
  }

  private async pullRest(first: PullReply): Promise<PullReply> {
    const pages = [first.changes];
    let page = first;
    while (page.more) {
      page = await this.call(() => this.transport.pull(page.cursor));
      if (page.epoch !== first.epoch) return this.pullRest(page);
      pages.push(page.changes);
    }
    return { ...page, changes: pages.flat() };
  }

  private async pushAll(): Promise<void> {
    for (let batch = this.nextBatch(); batch.length > 0; batch = this.nextBatch()) {
      for (const { entity, payload, resent } of batch) {
        if (resent && entity === 'drawing' && !payload.deleted) {
          await this.transport.restoreImage(payload as Drawing);
        }
      }
      await this.push(batch);
    }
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
    const request = {
      changes: batch.map(toChange),
      epoch: this.replica.position.epoch ?? undefined,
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
    this.replica.takeAnswers(answers);
  }

  private async call<Reply>(request: () => Promise<Reply>): Promise<Reply> {
    const reply = this.stopped ? undefined : await request();
    // The last reply is stored while this one travels, so that writes never pile up.
    await this.replica.flush();
    if (reply === undefined || this.stopped) throw new ApiError('signed-out');
    return reply;
  }
}
