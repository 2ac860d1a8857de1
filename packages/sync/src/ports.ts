/** The part of AsyncStorage that the store needs. No call is assumed to be atomic over several keys. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'PUT' | 'POST';
  path: string;
  headers: Record<string, string>;
  /** Always plain text. With the header `content-encoding: gzip`, the port sees that it travels gzipped. */
  body?: string;
  /** When the engine will give up. It grows after each timeout, so that a very slow link still gets through. */
  timeoutMs: number;
  /** Aborted once the engine no longer waits for the reply. */
  signal: AbortSignal;
}

export interface HttpReply {
  status: number;
  /** By lower-case name. */
  headers: Readonly<Record<string, string | undefined>>;
  text: string;
}

/** A call that rejects counts as `unreachable`. */
export type HttpOutcome = HttpReply | 'unreachable' | 'timed_out';

export interface PhotoFiles {
  /** Whether this device holds the file. */
  has(key: string): Promise<boolean>;
  /** Sends the file to `POST /media` under its key, with a timeout of its own. */
  upload(key: string): Promise<HttpOutcome>;
  /** Called for a discarded photo and for those of purged entries, held here or not. */
  remove?(key: string): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Runs the task once after a delay. The returned function cancels it. */
  after(ms: number, task: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

export interface LogbookOptions {
  storage: KeyValueStorage;
  /** Any text that names one server and one e-mail address. */
  namespace: string;
  /** Adds the server's address and the token of this namespace's account, never another's. */
  http(request: HttpRequest): Promise<HttpOutcome>;
  photos: PhotoFiles;
  /** Drops the app's caches. Called when a write fails, before it is tried again. */
  freeSpace(): Promise<void>;
  clock?: Clock;
}
