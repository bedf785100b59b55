import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { DEV_WEB, exportDevWeb } from '../../scripts/expo.js';
import { startTestServer } from '../support/server.js';
import { PHONE, launchOptions } from './support/chromium.js';
import { phoneOn } from './support/phone.js';
import { TOURS, takeTour } from './support/tour.js';

const option = (value) => ({ type: 'string', default: String(value) });
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { language: option('fr'), width: option(390), height: option(844), days: option(122) },
});
const { language, width, height, days } = values;
const folder = `screenshots/${language}-${width}x${height}`;

await exportDevWeb();
const server = await startTestServer({ webRoot: DEV_WEB });
const browser = await chromium.launch(launchOptions);
try {
  for (const name of positionals.length > 0 ? positionals : Object.keys(TOURS)) {
    const viewport = { width: Number(width), height: Number(height) };
    const page = await browser.newPage({
      ...PHONE,
      viewport,
      deviceScaleFactor: 2,
      locale: language === 'fr' ? 'fr-FR' : 'en-GB',
    });
    page
      .on('pageerror', console.error)
      .on('console', (message) => message.type() === 'error' && console.error(message.text()));
    let count = 0;
    const onStop = (screen) =>
      page.screenshot({ path: `${folder}/${name}-${String(++count).padStart(2, '0')}-${screen}.png` });
    await takeTour(name, { phone: phoneOn(page, server), server, language, days: Number(days), onStop });
    await page.close();
  }
  console.log(`Screenshots are in ${folder}`);
} finally {
  await browser.close();
  await server.stop();
}
