import { t } from 'i18next';
import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { EmptyState } from './empty-state.component';

/** Replaces a subtree that threw while rendering with a button that mounts it again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View className="grow bg-background">
        <EmptyState
          icon="alert-circle-outline"
          title={t('renderError.title')}
          hint={t('renderError.hint')}
          action={{
            label: t('renderError.action'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </View>
    );
  }
}
