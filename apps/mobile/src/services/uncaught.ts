declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** Hears of what a tap, a timer or a promise throws. A release build would otherwise quit, or say nothing. */
export function onUncaught(listener: (error: unknown) => void): void {
  // In development React Native shows them itself, with their stack.
  if (__DEV__) return;
  ErrorUtils.setGlobalHandler(listener);
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => listener(reason),
  });
}
