// One description of the browser and its phone-sized screen, for tests, benchmarks and screenshots.
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/lib/findProgram';

export const TIME_ZONE = 'Asia/Kolkata';

export const CHROMIUM: LaunchOptions = { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  // India, with the phone set to 24 hours.
  locale: 'en-IN-u-hc-h23',
  timezoneId: TIME_ZONE,
} satisfies BrowserContextOptions;
