import type { CheerioAPI } from 'cheerio/slim';

import { isSchemaNode, listValues, normalizeTerm, type SchemaNode } from './schemaNodes';

/** A quote ends a string only before JSON punctuation; any other was left unescaped by the page's template. */
const STRING_SOURCE = String.raw`"[^"\\]*(?:(?:\\[^]|"(?!\s*(?:[:}\]]|\/[/*]|,\s*[-"{}[\]/\d]|,\s*(?:null|true|false)\b)))[^"\\]*)*"?`;
/** A string, a comment, a trailing comma or a bracket. An unterminated token runs to the end, which keeps matching linear. */
const JSON_TOKEN_PATTERN = new RegExp(String.raw`${STRING_SOURCE}|/\*[^]*?(?:\*/|$)|//.*|,(?=\s*[\]}])|[[\]{}]`, 'g');
/** A backslash that starts no valid escape is dropped, and a bare quote is escaped. */
const ESCAPE_REPAIRS: Record<string, string> = { '\\': '', '"': '\\"' };
const REFERENCE_PROPERTIES = ['recipeingredient', 'recipeinstructions', 'recipeyield', 'nutrition'];

function repairToken(token: string): string {
  if (!token.startsWith('"')) return /^[,/]/.test(token) ? '' : token;
  const content = token
    .slice(1, -1)
    .replace(/\\(["\\/bfnrt]|u[\da-fA-F]{4})?|"/g, (match) => ESCAPE_REPAIRS[match] ?? match)
    .replace(/\p{Control}/gu, (character) => (character === '\n' ? '\\n' : ' '));
  return `"${content}"`;
}

/** Returns each top-level object or array, without what surrounds it, such as a semicolon. */
function splitDocuments(source: string): string[] {
  const documents: string[] = [];
  let depth = 0;
  let start = 0;
  for (const { 0: token, index } of source.matchAll(JSON_TOKEN_PATTERN)) {
    if (token === '{' || token === '[') {
      if (depth === 0) start = index;
      depth += 1;
    } else if ((token === '}' || token === ']') && depth > 0) {
      depth -= 1;
      if (depth === 0) documents.push(source.slice(start, index + 1));
    }
  }
  return documents;
}

function normalizeKeys(_key: string, value: unknown): unknown {
  if (!isSchemaNode(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, property]) => [normalizeTerm(key), property]));
}

/** Parses JSON as templates write it: with CDATA markers, comments, trailing commas, raw newlines and invalid escapes. */
function parseScript(source: string): unknown[] {
  return splitDocuments(source.replace(/(?:\/\/\s*)?<!\[CDATA\[/, '')).flatMap((document): unknown => {
    try {
      return JSON.parse(document.replace(JSON_TOKEN_PATTERN, repairToken), normalizeKeys);
    } catch {
      // Another script or the microdata may still hold the recipe.
      return [];
    }
  });
}

function listNodes(value: unknown): SchemaNode[] {
  if (Array.isArray(value)) return value.flatMap(listNodes);
  return isSchemaNode(value) ? [value, ...Object.values(value).flatMap(listNodes)] : [];
}

function isRecipeNode(node: SchemaNode): boolean {
  const types = listValues(node['@type'] ?? node.type);
  return (
    'recipeingredient' in node || types.some((type) => typeof type === 'string' && normalizeTerm(type) === 'recipe')
  );
}

/** Returns the `Recipe` items of every JSON-LD script, at any depth, with their `@id` references resolved. */
export function listJsonLdRecipes($: CheerioAPI): SchemaNode[] {
  const scripts = $('script[type*="ld+json" i]').toArray();
  const nodes = listNodes(scripts.flatMap((script) => parseScript($(script).text())));
  const definitions = nodes.filter((node) => '@id' in node && Object.keys(node).length > 1);
  const nodesById = new Map(definitions.map((node) => [node['@id'], node]));

  function resolveReference(value: unknown): unknown {
    return isSchemaNode(value) && Object.keys(value).length === 1 ? (nodesById.get(value['@id']) ?? value) : value;
  }

  return nodes.filter(isRecipeNode).map((node) => ({
    ...node,
    ...Object.fromEntries(REFERENCE_PROPERTIES.map((key) => [key, listValues(node[key]).map(resolveReference)])),
  }));
}
