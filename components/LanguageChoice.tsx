import type { ReactElement } from 'react';

import type { Language } from '@/domain/documents/people';
import { useLanguage } from '@/hooks/useLanguage';

import { Chips, type Choice } from './ui';

// Each is named in itself, so that it can be found from the other.
const CHOICES: Choice<Language>[] = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
];

export function LanguageChoice(): ReactElement {
  const [language, choose] = useLanguage();
  return <Chips choices={CHOICES} value={language} onChange={choose} />;
}
