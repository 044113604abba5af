import { hasCode } from '../api/ApiError';
import { createObservable } from '../observable';

/** With the wait after a change, this brings a colleague's plot within 15 seconds. */
const PERIOD_MS = 8000;
const AFTER_CHANGE_MS = 500;
const LONGEST_WAIT_MS = 60_000;
/** Until then, a round that is under way leaves the last one's result standing. */
const SLOW_MS = 2000;

export interface Activity {
  online: boolean;
  syncing: boolean;
  /** No round has ended yet, or the one under way is slow. */
  unanswered: boolean;
  /** Why the last round failed, if not for lack of a connection. */
  error?: unknown;
}

/** Decides when to sync, and tells how it is going. */
export class SyncSchedule<Result> {
  readonly activity = createObservable<Activity>({
    online: true,
    syncing: false,
    unanswered: true,
  });
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAt = Infinity;
  private failures = 0;
  private rounds = 0;
  private stopped = false;

  constructor(
    private readonly round: () => Promise<Result>,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  async now(): Promise<Result> {
    this.cancelTimer();
    this.rounds++;
    this.activity.set({ ...this.activity.get(), syncing: true });
    const slow = setTimeout(
      () => this.activity.set({ ...this.activity.get(), unanswered: true }),
      SLOW_MS,
    );
    try {
      const result = await this.round();
      this.finish({ online: true });
      return result;
    } catch (error) {
      const offline = hasCode(error, 'offline');
      if (!offline && !this.stopped && this.failures === 0) this.onFailure(error);
      this.finish(offline ? { online: false } : { online: true, error });
      throw error;
    } finally {
      clearTimeout(slow);
    }
  }

  /** For a change, or a sign that the connection is back. A failing server is left to recover. */
  soon = (): void => {
    if (this.failures === 0) this.within(AFTER_CHANGE_MS);
  };

  /** Failures show in `activity`. */
  inBackground = (): void => void this.now().catch(() => undefined);

  stop(): void {
    this.stopped = true;
    this.cancelTimer();
  }

  private finish(outcome: Pick<Activity, 'online' | 'error'>): void {
    this.failures = outcome.error ? this.failures + 1 : 0;
    this.activity.set({ ...outcome, syncing: --this.rounds > 0, unanswered: false });
    this.within(Math.min(LONGEST_WAIT_MS, PERIOD_MS * 2 ** Math.max(0, this.failures - 1)));
  }

  private within(ms: number): void {
    if (this.stopped || this.dueAt <= performance.now() + ms) return;
    this.cancelTimer();
    this.dueAt = performance.now() + ms;
    this.timer = setTimeout(this.inBackground, ms);
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.dueAt = Infinity;
  }
}
