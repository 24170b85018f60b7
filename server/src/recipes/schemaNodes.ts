import { decodeTextLines } from './htmlText';

/** A schema.org item. Its keys are property names in the form that `normalizeTerm` returns. */
export type SchemaNode = Record<string, unknown>;

/** Reduces "https://schema.org/Recipe", "schema:Recipe" and "Recipe" to "recipe". */
export function normalizeTerm(term: string): string {
  return term
    .trim()
    .replace(/^.*[/:#](?=.)|\/$/g, '')
    .toLowerCase();
}

export function isSchemaNode(value: unknown): value is SchemaNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the leaf values of a property, in order, through arrays, an `ItemList`, a `HowToSection` or a value object. */
export function listValues(value: unknown): unknown[] {
  if (Array.isArray(value)) return value.flatMap(listValues);
  if (!isSchemaNode(value)) return value === undefined || value === null ? [] : [value];
  const content = value.itemlistelement ?? value.item ?? value['@list'] ?? value['@value'] ?? value.ingredients;
  if (content !== undefined) return listValues(content);
  // PHP encodes an array that has gaps as an object with numeric keys.
  return Object.keys(value).every((key) => /^\d+$/.test(key)) ? listValues(Object.values(value)) : [value];
}

/** Returns the text lines of a property. An item contributes its first textual property that is not empty. */
export function readLines(property: unknown): string[] {
  return listValues(property).flatMap((value) => {
    if (typeof value === 'string' || typeof value === 'number') return decodeTextLines(String(value));
    if (!isSchemaNode(value)) return [];
    const candidates = [value.text, value.value, value.maxvalue, value.description, value.name].map(readLines);
    return candidates.find((lines) => lines.length > 0) ?? [];
  });
}
