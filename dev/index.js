import { openScreen } from '@/shared/navigation';
import { startApp } from '../app/startApp';
import { localBilling } from './billing';
import { localReminders } from './reminders';

const standIns = { billing: localBilling, reminders: localReminders };

// Lets a developer's console, and the browser tests, steer the stand-ins and reach any screen.
globalThis.tiensBonDev = { ...standIns, openScreen };

startApp(standIns);
