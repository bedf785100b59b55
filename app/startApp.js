import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { startTranslations } from '@/shared/copy';
import { plugPorts } from '@/shared/ports';
import { loadPreferences } from '@/shared/preferences';
import { restoreAccount } from '@/storage';
import { App } from './App';

export function startApp(adapters) {
  preventAutoHideAsync();
  plugPorts(adapters);
  startTranslations();
  loadPreferences().then(restoreAccount);
  registerRootComponent(App);
}
