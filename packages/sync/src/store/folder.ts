import type { z } from 'zod';
import { parseJson, type AccountStorage } from './accountStorage';

/** Small values under one prefix, one key each, mirrored in memory. */
export class Folder<Value> {
  private readonly values = new Map<string, Value>();
  private listed: readonly Value[] | undefined;

  constructor(
    private readonly storage: AccountStorage,
    private readonly prefix: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  get(name: string): Value | undefined {
    return this.values.get(name);
  }

  /** The same list until a value changes. */
  list(): readonly Value[] {
    return (this.listed ??= [...this.values.values()]);
  }

  /** Matches memory to the account's keys, which another browser tab may have changed. */
  async refresh(keys: readonly string[]): Promise<void> {
    const names = new Set(
      keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length)),
    );
    const unknown = [...names].filter((name) => !this.values.has(name));
    const texts = await this.storage.readMany(unknown.map((name) => this.prefix + name));
    for (const name of [...this.values.keys()]) if (!names.has(name)) this.remember(name, undefined);
    unknown.forEach((name, at) => this.remember(name, this.schema.safeParse(parseJson(texts[at])).data));
  }

  async put(name: string, value: Value): Promise<void> {
    await this.storage.write(this.prefix + name, JSON.stringify(value));
    this.remember(name, value);
  }

  async remove(name: string): Promise<void> {
    if (!this.values.has(name)) return;
    await this.storage.remove([this.prefix + name]);
    this.remember(name, undefined);
  }

  private remember(name: string, value: Value | undefined): void {
    if (value === this.values.get(name)) return;
    if (value === undefined) this.values.delete(name);
    else this.values.set(name, value);
    this.listed = undefined;
  }
}
