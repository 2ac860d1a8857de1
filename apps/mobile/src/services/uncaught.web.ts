export function onUncaught(listener: (error: unknown) => void): void {
  // An event with no error is the browser's own remark, such as a ResizeObserver loop.
  addEventListener('error', ({ error }) => error && listener(error));
  addEventListener('unhandledrejection', ({ reason }) => listener(reason));
}
