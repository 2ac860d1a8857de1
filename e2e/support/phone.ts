import { findChromium } from '../../scripts/browser.mjs';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
  timezoneId: 'Europe/Paris',
  // Playwright's routes do not see what a service worker answers.
  serviceWorkers: 'block' as const,
};

export const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };
