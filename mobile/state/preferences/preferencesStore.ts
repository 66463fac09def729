import { languageSchema, type Language } from '@dinfa/core';
import { z } from 'zod';
import type { StoreDefinition } from '../storage/persistedStore';

const preferencesSchema = z.object({
  language: languageSchema,
  theme: z.enum(['system', 'light', 'dark']),
  isOnboarded: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function definePreferencesStore(deviceLanguage: Language): StoreDefinition<Preferences> {
  return {
    name: 'preferences',
    schema: preferencesSchema,
    initialState: { language: deviceLanguage, theme: 'system', isOnboarded: false },
  };
}
