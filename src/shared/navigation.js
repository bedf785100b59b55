import { StackActions, createNavigationContainerRef } from '@react-navigation/native';

// Features reach each other by route name, from screens, sheets and toasts alike.
export const navigationRef = createNavigationContainerRef();

export const openScreen = (name, params) => navigationRef.navigate(name, params);

export const replaceScreen = (name, params) => navigationRef.dispatch(StackActions.replace(name, params));

export const openTab = (screen, params) => navigationRef.navigate('Root', { screen, params }, { pop: true });

export const goBack = () => navigationRef.goBack();
