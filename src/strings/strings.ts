import { createContext, use } from 'react';

import { en, type Strings } from './en';
import { ja } from './ja';

const TABLES = { en, ja };
export type Language = keyof typeof TABLES;

export const LanguageContext = createContext<Language>('en');

export function useStrings(): Strings {
  return TABLES[use(LanguageContext)];
}
