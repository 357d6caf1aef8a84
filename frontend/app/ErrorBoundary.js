import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';

/** Replaces the app with a restart screen after an error during rendering. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          illustration="error"
          tone="danger"
          title="Something went wrong"
          message="Anything that you had saved or sent is safe."
          action={{ title: 'Start again', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
