import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppToast, Confirmation } from '@/components/ui';
import { ServicesContext } from '@/contexts/services';
import { watchConnection } from '@/services/connection';
import { isExpectedError } from '@/services/errors';
import type { Services } from '@/services/types';

import { ErrorBoundary } from './ErrorBoundary';
import { Startup } from './Startup';

function withoutEverydayReports(services: Services): Services {
  function reportError(error: unknown): void {
    if (!isExpectedError(error)) services.reportError(error);
  }
  return { ...services, reportError };
}

export function App(props: { services: Services }): ReactElement {
  const services = useMemo(() => withoutEverydayReports(props.services), [props.services]);
  useEffect(() => watchConnection(services), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StatusBar style="auto" />
          <ErrorBoundary reportError={services.reportError}>
            <Startup />
            <Confirmation />
            <AppToast />
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
