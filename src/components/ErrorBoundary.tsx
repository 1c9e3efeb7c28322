import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Discards whatever could raise the same error again. */
  onReset: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  resetError = (): void => {
    this.props.onReset();
    this.setState({hasError: false});
  };

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashMessage onReset={this.resetError} />
    ) : (
      this.props.children
    );
  }
}

function CrashMessage({onReset}: {onReset: () => void}) {
  const {t} = useTranslation();
  return (
    <ScrollView
      className="bg-surface"
      contentContainerClassName="grow justify-center py-12">
      <EmptyState
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}>
        <Button title={t('crash.action')} onPress={onReset} />
      </EmptyState>
    </ScrollView>
  );
}
