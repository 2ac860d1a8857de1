import type { Page } from '@farm/domain/api';
import { mergeMessages, type Ack, type ChatMessage } from '@farm/domain/community/chat';
import { cacheShelf } from '@/storage/accountStorage';
import { callServer, endsSession, type ApiFailure } from '@/store/http';
import { tokenRefused } from '@/store/session';
import { store } from '@/store/store';
import { openChatLink, RETRY_MS, type ChatLink } from './chatLink';

const KEPT_MESSAGES = 50;

export interface RoomState {
  /** Oldest first; `undefined` until some are known. */
  messages: ChatMessage[] | undefined;
  connection: 'connecting' | 'live' | 'lost';
  /** Why the server refused the last try to join or to catch up. */
  failure?: ApiFailure;
}

/** One group's chat: the copy kept on this device, then the server's history, then what is said. */
export class ChatRoom {
  state: RoomState = { messages: undefined, connection: 'connecting' };
  private readonly listeners = new Set<() => void>();
  private link?: ChatLink;
  /** Counts connections and losses, so that a slow answer to an earlier one is ignored. */
  private turn = 0;
  private retry?: ReturnType<typeof setTimeout>;
  /** Only history moves this: a live message may have come after a gap. */
  private lastFetchedId?: string;
  private olderCursor: string | null = null;
  private heardThisTurn: ChatMessage[] = [];

  constructor(
    private readonly email: string,
    private readonly token: string | null,
    private readonly groupId: string,
  ) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async showKept(): Promise<void> {
    const kept = await cacheShelf(this.email).read<ChatMessage[]>(`chat:${this.groupId}`);
    if (kept && !this.state.messages) this.update({ messages: kept });
  }

  connect(): void {
    if (!this.token) return this.lose();
    this.link = openChatLink(this.token, {
      connected: () => void this.enter(),
      disconnected: () => this.lose(),
      sessionEnded: () => store.dispatch(tokenRefused(this.token)),
      message: (message) => this.hear(message),
    });
  }

  disconnect(): void {
    this.link?.close();
    this.lose();
  }

  async send(id: string, text: string): Promise<Ack<ChatMessage> | undefined> {
    const answer = await this.link?.send({ id, groupId: this.groupId, text });
    if (answer && 'data' in answer) this.hear(answer.data);
    else if (answer && endsSession(answer.error)) store.dispatch(tokenRefused(this.token));
    return answer;
  }

  async loadOlder(): Promise<void> {
    const cursor = this.olderCursor;
    if (!cursor) return;
    const page = await this.fetch({ cursor });
    if ('error' in page || cursor !== this.olderCursor) return;
    this.olderCursor = page.data.next;
    this.show(mergeMessages(this.state.messages ?? [], page.data.items));
  }

  /** Joins before it reads the history, so that no message falls between the two. */
  private async enter(): Promise<void> {
    const turn = ++this.turn;
    this.heardThisTurn = [];
    const joined = await this.link?.join(this.groupId);
    const failure = joined && 'error' in joined ? joined.error : await this.catchUp(turn);
    if (turn !== this.turn) return;
    this.update({ connection: failure ? 'lost' : 'live', failure: failure?.status ? failure : undefined });
    if (failure && failure.status !== 403) this.retry = setTimeout(() => void this.enter(), RETRY_MS);
  }

  private async catchUp(turn: number): Promise<ApiFailure | undefined> {
    while (turn === this.turn) {
      const after = this.lastFetchedId;
      const page = await this.fetch(after ? { after, limit: 500 } : {});
      if (turn !== this.turn) break;
      if ('error' in page) {
        // That message went with its author's account, so reading starts again from the latest.
        if (page.error.status !== 404 || !after) return page.error;
        this.lastFetchedId = undefined;
        continue;
      }
      const { items, next } = page.data;
      this.lastFetchedId = items[items.length - 1]?.id ?? after;
      if (!after) this.olderCursor = next;
      this.show(mergeMessages(after ? (this.state.messages ?? []) : this.heardThisTurn, items));
      if (!after || !next) break;
    }
    return undefined;
  }

  private fetch(params: object): Promise<Ack<Page<ChatMessage>>> {
    return callServer({ url: `/groups/${this.groupId}/messages`, params }, this.token);
  }

  private hear(message: ChatMessage): void {
    if (this.state.connection !== 'live') this.heardThisTurn.push(message);
    this.show(mergeMessages(this.state.messages ?? [], [message]));
  }

  private lose(): void {
    this.turn++;
    clearTimeout(this.retry);
    this.update({ connection: 'lost' });
  }

  private show(messages: ChatMessage[]): void {
    this.update({ messages });
    void cacheShelf(this.email).write(`chat:${this.groupId}`, messages.slice(-KEPT_MESSAGES));
  }

  private update(change: Partial<RoomState>): void {
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener();
  }
}
