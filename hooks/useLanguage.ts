import { useTranslation } from 'react-i18next';

import { usePhoneStorage } from '@/contexts/services';
import type { Language } from '@/domain/documents/people';
import { chooseLanguage } from '@/services/language';

import { useShowError } from './useErrors';

export function useLanguage(): [Language, (language: Language) => void] {
  const { i18n } = useTranslation();
  const phoneStorage = usePhoneStorage();
  const showError = useShowError();
  return [
    i18n.language === 'tr' ? 'tr' : 'en',
    (language) => void chooseLanguage(phoneStorage, language).catch(showError),
  ];
}
