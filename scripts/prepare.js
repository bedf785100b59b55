import { exportWeb } from './expo.js';

// npm runs this to pack, and to install from a git address, but also on each install in a checkout.
const isCheckoutInstall =
  ['install', 'ci'].includes(process.env.npm_command) &&
  process.env.npm_config_local_prefix === process.cwd();

if (!isCheckoutInstall) {
  await import('./install.js');
  await exportWeb('dist/web');
}
