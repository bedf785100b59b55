import { hide as hideSplash } from 'expo-splash-screen';
import { Component } from 'react';
import { ActionButton, AppText, DeviceHelpLines, Page, emptySheet } from '@/shared/components';
import { i18n } from '@/shared/copy';

/** Whatever breaks, the help lines stay. They read nothing from the user's store, which may be the cause. */
export class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    hideSplash();
    emptySheet();
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page small sos={false} title={i18n.t('common.crashTitle')}>
        <AppText>{i18n.t('common.crashText')}</AppText>
        <DeviceHelpLines />
        <ActionButton label={i18n.t('common.retry')} onPress={() => this.setState({ hasCrashed: false })} />
      </Page>
    );
  }
}
