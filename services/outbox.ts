import { createStore, type StoreApi } from 'zustand';

import { type Action, actionSchema, type NewAction } from '@/domain/actions';
import type { SyncReply } from '@/domain/callables';
import type { Instant } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import type { Refusal } from '@/domain/refusals';
import { timeOfChange } from '@/domain/sync/timeOfChange';

import { refusalOf } from './errors';
import { loadOutbox, type OutboxState, storeEntry, storeReceipt } from './outboxStorage';
import type { Storage } from './storage';
import type { ReportError } from './types';

const FIRST_BACK_OFF_MS = 2000;
const LONGEST_BACK_OFF_MS = 60_000;
/** Lets a slow phone draw an action's feedback before it works on the call. */
const SHORTEST_WAIT_MS = 150;
const LONGEST_WAIT_MS = 30_000;

type OutboxParts = {
  storage: Storage;
  send: (actions: Action[]) => Promise<SyncReply>;
  newId: () => string;
  reportError: ReportError;
};

type AddOptions = {
  /** What the action should earn, shown as pending until the server has decided. */
  coins?: number;
  /** Lets frequent actions, such as watch progress, gather into one call. */
  canWait?: boolean;
  /** When the draft or bookmark that this one replaces was made, perhaps by a faster clock. */
  after?: Instant | null;
};

type State = OutboxState & {
  /** Why the server last refused an action for good, until the learner has been told. */
  refusal: Refusal | null;
};

/** What the learner did, kept on disk until the server has answered for it. */
export class Outbox {
  readonly state: StoreApi<State>;
  private lastPosition: number;
  private highestBalance = 0;
  private backOffMs = FIRST_BACK_OFF_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private sending: Promise<void> | null = null;
  private sendWanted = false;
  private closed = false;

  constructor(private readonly parts: OutboxParts) {
    const stored = loadOutbox(parts.storage);
    this.state = createStore<State>(() => ({ ...stored, refusal: null }));
    this.lastPosition = stored.entries.at(-1)?.position ?? 0;
  }

  /** Resolves once the action is on disk. It never waits for the network. */
  async add(
    newAction: NewAction,
    { coins = 0, canWait = false, after }: AddOptions = {},
  ): Promise<Action> {
    // The latest draft or bookmark stands, so a wrong clock must not reverse the order.
    const lastWaiting = this.state.getState().entries.at(-1)?.action.at ?? 0;
    const at = Math.max(timeOfChange(Date.now(), after), lastWaiting);
    const action = actionSchema.parse({ ...newAction, id: this.parts.newId(), at });
    const entry = { position: ++this.lastPosition, action, coins };
    await storeEntry(this.parts.storage, entry);

    this.state.setState(({ entries }) => ({ entries: [...entries, entry] }));
    if (!canWait) this.stopTimer();
    this.sendIn(canWait ? LONGEST_WAIT_MS : SHORTEST_WAIT_MS);
    return action;
  }

  /** Keeps one call in flight. It never rejects: a failure is tried again after a back-off. */
  sendNow(): Promise<void> {
    this.sendWanted = true;
    if (this.hasWork()) this.sending ??= this.sendAll();
    return this.sending ?? Promise.resolve();
  }

  /** The balance on the user's document. It may count actions that still wait here for their reply. */
  noteBalance(coins: number): void {
    this.highestBalance = Math.max(this.highestBalance, coins);
    const { entries, confirmedCoins } = this.state.getState();
    if (entries.length > 0 || confirmedCoins === this.highestBalance) return;
    this.state.setState({ confirmedCoins: this.highestBalance });
    void this.keepReceipt([]);
  }

  close(): void {
    this.closed = true;
    this.stopTimer();
  }

  private hasWork(): boolean {
    return !this.closed && this.state.getState().entries.length > 0;
  }

  private async sendAll(): Promise<void> {
    this.stopTimer();
    let nextTryMs = LONGEST_WAIT_MS;
    try {
      while (this.sendWanted && this.hasWork()) await this.sendBatch();
      this.backOffMs = FIRST_BACK_OFF_MS;
    } catch (error) {
      this.parts.reportError(error);
      // Being asked again meanwhile, as on reconnect, is a reason to expect better luck.
      nextTryMs = this.sendWanted ? FIRST_BACK_OFF_MS : this.backOffMs;
      this.backOffMs = Math.min(nextTryMs * 2, LONGEST_BACK_OFF_MS);
    }
    this.sending = null;
    this.sendIn(nextTryMs);
  }

  private async sendBatch(): Promise<void> {
    const waiting = this.state.getState().entries;
    this.sendWanted = false;
    const reply = await this.send(
      waiting.slice(0, LIMITS.actionsInSync).map(({ action }) => action),
    );
    if (waiting.length > LIMITS.actionsInSync) this.sendWanted = true;
    if (!this.closed) await this.settle(reply);
  }

  /** A refusal of the account holds for each of its actions. Any other failure is tried again. */
  private async send(actions: Action[]): Promise<SyncReply> {
    try {
      return await this.parts.send(actions);
    } catch (error) {
      const refusal = refusalOf(error);
      if (refusal !== 'notLearner' && refusal !== 'noAccount') throw error;
      const outcomes = actions.map(({ id }) => ({ id, refusal }));
      return { outcomes, coins: this.state.getState().confirmedCoins };
    }
  }

  /** Pending turns into confirmed in one step, so the total never dips or counts twice. */
  private settle({ outcomes, coins }: SyncReply): Promise<void> {
    const answered = new Set(outcomes.map(({ id }) => id));
    const before = this.state.getState();
    const entries = before.entries.filter(({ action }) => !answered.has(action.id));
    this.highestBalance = Math.max(this.highestBalance, coins);
    this.state.setState({
      entries,
      confirmedCoins: entries.length > 0 ? coins : this.highestBalance,
      refusal: outcomes.find(({ refusal }) => refusal)?.refusal ?? before.refusal,
    });
    return this.keepReceipt([...answered]);
  }

  private keepReceipt(actionIds: string[]): Promise<void> {
    const coins = this.state.getState().confirmedCoins;
    return storeReceipt(this.parts.storage, { coins, actionIds }).catch(this.parts.reportError);
  }

  private sendIn(delayMs: number): void {
    if (this.hasWork()) this.timer ??= setTimeout(() => this.wake(), delayMs);
  }

  private wake(): void {
    this.stopTimer();
    void this.sendNow();
  }

  private stopTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
