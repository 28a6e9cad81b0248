import type {LaunchOptions} from '@playwright/test';
import which from 'which';

// This list replaces Playwright's own, so it repeats the features that contact other hosts or delay input.
const DISABLED_FEATURES = [
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // The address bar's popups start a renderer for every browser context, which costs more CPU than launching the app.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

function findChromium(): string {
  const path = process.env.CHROMIUM_PATH ?? ['chromium', 'chromium-browser', 'google-chrome'].map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!path) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
