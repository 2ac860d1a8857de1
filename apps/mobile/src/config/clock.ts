let read = (): number => Date.now();

/** The time by the server's clock, as far as the phone knows it. The phone's own can be a year out. */
export function now(): number {
  return read();
}

/** The open logbook is what learns and keeps the offset to the server. */
export function followClock(source: { now(): number }): void {
  read = () => source.now();
}
