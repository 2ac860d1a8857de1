import { findChromium } from '../../scripts/browser.mjs';

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-IE', timezoneId: 'Europe/Paris' };

export const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };
