// The package brings no types.
declare module 'saxen' {
  /** With no `error` hook, it throws on XML that is malformed or cut short. */
  export class Parser {
    on(event: 'openTag', hook: (name: string, attributes: () => Record<string, string>) => void): this;
    on(event: 'closeTag' | 'text' | 'cdata', hook: (text: string) => void): this;
    write(xml: string): this;
    end(): void;
  }

  export function decode(text: string): string;
}
