import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { RecoveryScreen, type RecoveryPresentation } from '../screens/recovery/RecoveryScreen';
import { useServices } from '../store/appContext';
import { ErrorBoundary } from '../ui/ErrorBoundary';

interface ScreenErrorBoundaryProps extends PropsWithChildren {
  presentation: RecoveryPresentation;
}

/** Reports an error in one screen and replaces only that screen. */
export function ScreenErrorBoundary(props: ScreenErrorBoundaryProps): ReactNode {
  const { presentation, children } = props;
  const { crashReporter } = useServices();
  const navigation = useNavigation();
  const route = useRoute();
  return (
    <ErrorBoundary
      onError={(error) => crashReporter.captureException(error, route.name)}
      renderFallback={(remountChildren) => (
        <RecoveryScreen
          presentation={presentation}
          onRetry={() => {
            // A root screen cannot be closed, so params that caused the error would persist.
            if (presentation === 'root') navigation.dispatch(CommonActions.replaceParams({}));
            remountChildren();
          }}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
