import type { WebApp } from './webApp';

// Browsers offer these two only over HTTPS and on localhost.
const { serviceWorker, storage }: Partial<Navigator> = navigator;

/** The worker of the release that this page runs. On a first visit it comes after the page. */
let ownWorker = serviceWorker?.controller;
serviceWorker?.addEventListener('controllerchange', () => (ownWorker ??= serviceWorker.controller));

function lookForRelease(): void {
  serviceWorker
    ?.register('/sw.js')
    .then((registration) => registration.active && registration.update())
    // With no network, the next return to the page tries again.
    .catch(() => undefined);
}

export const webApp: WebApp = {
  install() {
    if (__DEV__) return;
    document.addEventListener('visibilitychange', () => document.hidden || lookForRelease());
    lookForRelease();
  },
  hasNewRelease: () => serviceWorker?.controller !== ownWorker,
  onNewRelease(listener) {
    serviceWorker?.addEventListener('controllerchange', listener);
    return () => serviceWorker?.removeEventListener('controllerchange', listener);
  },
  reload: () => location.reload(),
  protectStorage: () => void storage?.persist(),
};
