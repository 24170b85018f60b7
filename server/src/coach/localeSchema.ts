import { z } from 'zod';

function isLanguageTag(text: string): boolean {
  try {
    return Intl.getCanonicalLocales(text).length === 1;
  } catch {
    return false;
  }
}

/** The phone's locale, which decides how "1,250" is read. `Intl` throws for a malformed tag. */
export const localeSchema = z.string().max(100).refine(isLanguageTag, 'Must be a BCP 47 language tag, such as en-US');
