import { startApp } from '../app/startApp';
import { localBilling } from './billing';
import { localReminders } from './reminders';

const standIns = { billing: localBilling, reminders: localReminders };

// Lets a developer's console, and the browser tests, look into the stand-ins and steer them.
globalThis.tiensBonDev = standIns;

startApp(standIns);
