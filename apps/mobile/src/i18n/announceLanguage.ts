/** A phone's screen reader follows the phone's own language. */
export function announceLanguage(_language: string): void {}
