import { findBrowser } from '../../scripts/lib/browser.js';

export const LANDSCAPE = { width: 1180, height: 820 };
export const PORTRAIT = { width: 820, height: 1180 };

export const TABLET = { viewport: LANDSCAPE, hasTouch: true, locale: 'en-GB' };

export const LAUNCH = { executablePath: findBrowser(), args: ['--disable-quic'] };
