import type { Language } from '@dinfa/core';
import { createContext, use } from 'react';

export const LanguageContext = createContext<Language>('th');

/** The English table defines the type, so a missing or extra Thai entry is a compile error. */
export function defineMessages<Messages>(tables: {
  en: Messages;
  th: NoInfer<Messages>;
}): Record<Language, Messages> {
  return tables;
}

export function useMessages<Messages>(tables: Record<Language, Messages>): Messages {
  return tables[use(LanguageContext)];
}
