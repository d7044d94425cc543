import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import { isConnectionError, refusalOf, StorageFullError, UnfitFileError } from '@/services/errors';

import { showToast } from './useToast';

/** Puts any error into words that say what to do next. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const refusal = refusalOf(error);
      if (refusal) return t(`errors.refused.${refusal}`);
      if (isConnectionError(error)) return t('errors.noConnection');
      if (error instanceof StorageFullError) return t('errors.storageFull');
      if (!(error instanceof UnfitFileError)) return t('errors.unexpected');
      if (error.fault === 'wrongType') return t(`errors.wrongType.${error.kind}`);
      return t('errors.tooLarge', { megabytes: LIMITS.uploadBytes[error.kind] / MEGABYTE });
    },
    [t],
  );
}

/** Tells the person about an error, and reports it. */
export function useShowError(): (error: unknown) => void {
  const { reportError } = useServices();
  const errorText = useErrorText();
  return useCallback(
    (error) => {
      reportError(error);
      showToast(errorText(error), 'wrong');
    },
    [errorText, reportError],
  );
}
