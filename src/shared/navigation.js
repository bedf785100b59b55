import { CommonActions, StackActions, createNavigationContainerRef } from '@react-navigation/native';

// Features reach each other by route name, from screens, sheets and toasts alike.
export const navigationRef = createNavigationContainerRef();

/** Goes back to the screen if it is already open, so that a second SOS never restarts the wait. */
export const openScreen = (name, params) => navigationRef.navigate(name, params, { pop: true });

export const replaceScreen = (name, params) => navigationRef.dispatch(StackActions.replace(name, params));

export const openTab = (screen, params) => openScreen('Root', { screen, params });

/** Root outlives an account, and would hand what `openTab` last asked for to the next one. */
export function forgetOpenedTab() {
  const [root] = navigationRef.getRootState().routes;
  if (root.params) navigationRef.dispatch({ ...CommonActions.replaceParams({}), source: root.key });
}

export const goBack = () => navigationRef.goBack();
