import { captureException, type ErrorEvent, init } from '@sentry/react-native';

import type { ReportError } from '../types';

const HIDDEN = '[hidden]';
const ADDRESS = /\b[a-z][\w.+-]*:\/\S+/gi;
const EMAIL = /\S+@\S+/g;
// Libraries quote the value that they refused, which can be a name, a message or a media path.
const FIRST_TO_LAST_QUOTE = /\B['"“‘][\s\S]*['"”’]/;

function hidePersonalText(text: string | undefined): string | undefined {
  return text?.replace(FIRST_TO_LAST_QUOTE, HIDDEN).replace(ADDRESS, HIDDEN).replace(EMAIL, HIDDEN);
}

export function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: hidePersonalText(event.message),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: hidePersonalText(exception.value),
      })),
    },
  };
}

export function startCrashReports(dsn: string | undefined): ReportError {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold download URLs, and a native crash is sent without passing `beforeSend`.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    beforeSend: withoutPersonalData,
  });
  return (error) => void captureException(error);
}
