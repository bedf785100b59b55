import { StackActions, createNavigationContainerRef } from '@react-navigation/native';

// Features reach each other by route name, from screens, sheets and toasts alike.
export const navigationRef = createNavigationContainerRef();

/** Goes back to the screen if it is already open, so that a second SOS never restarts the wait. */
export const openScreen = (name, params) => navigationRef.navigate(name, params, { pop: true });

export const replaceScreen = (name, params) => navigationRef.dispatch(StackActions.replace(name, params));

export const openTab = (screen, params) => openScreen('Root', { screen, params });

export const goBack = () => navigationRef.goBack();
