import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppToast, Confirmation } from '@/components/ui';
import { ServicesContext, useServices } from '@/contexts/services';
import { ThemeProvider } from '@/contexts/theme';
import { useTheme } from '@/hooks/useTheme';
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
          <ThemeProvider>
            <SystemColours />
            <ErrorBoundary reportError={services.reportError}>
              <Startup />
              <Confirmation />
              <AppToast />
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The status bar, and the native view that shows before the first frame and as a video turns. */
function SystemColours(): ReactElement {
  const { reportError } = useServices();
  const [, background] = useTheme().page;
  useEffect(() => {
    setBackgroundColorAsync(background).catch(reportError);
  }, [background, reportError]);
  return <StatusBar style="auto" />;
}
