/** What a browser must be asked for, and an installed app has already. */
export interface WebApp {
  /** Keeps the app's files for opening with no network, and looks for a later release at each return. */
  install(): void;
  /** True once a reload would open a later release. */
  hasNewRelease(): boolean;
  onNewRelease(listener: () => void): () => void;
  reload(): void;
  /** Asks that stored work be spared when the device runs short of space. */
  protectStorage(): void;
}

export const webApp: WebApp = {
  install: () => undefined,
  hasNewRelease: () => false,
  onNewRelease: () => () => undefined,
  reload: () => undefined,
  protectStorage: () => undefined,
};
