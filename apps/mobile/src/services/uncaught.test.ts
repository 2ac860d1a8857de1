import { onUncaught } from './uncaught';

test('a release build hears of what a tap or a promise throws, in place of quitting', () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  const heard = [];
  onUncaught((error) => heard.push(error.message));
  ErrorUtils.reportFatalError(new Error('tap'));
  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new Error('promise'));
  expect(heard).toEqual(['tap', 'promise']);
});
