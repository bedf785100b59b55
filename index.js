import { startApp } from './app/startApp';
import { deviceReminders } from './device/reminders';

// To sell Pro, plug the stores' billing in here: see docs/subscription.md.
startApp({ billing: null, reminders: deviceReminders });
