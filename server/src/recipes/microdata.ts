import { groupItems } from '@core/collections/lists';
import type { CheerioAPI } from 'cheerio/slim';

import { listTextLines, type Selection } from './htmlText';
import { normalizeTerm, type SchemaNode } from './schemaNodes';

// Each selector also covers the RDFa attribute with the same role.
const RECIPE_SELECTOR = '[itemtype*="/Recipe" i], [typeof*="Recipe" i]';
const SCOPE_SELECTOR = '[itemscope], [itemtype], [typeof]';
const PROPERTY_SELECTOR = '[itemprop], [property]';
/** The amount, unit, food and note of one ingredient may each be a block. */
const MAX_BLOCKS_PER_INGREDIENT = 4;

/** Tells a property on a whole list from a property on one ingredient that is laid out in several blocks. */
function isIngredientList(element: Selection, lines: string[]): boolean {
  const amountLineCount = lines.filter((line) => /^\p{N}/u.test(line)).length;
  return element.find('li, tr').length > 1 || amountLineCount > 1 || lines.length > MAX_BLOCKS_PER_INGREDIENT;
}

function readIngredientLines($: CheerioAPI, element: Selection): string[] {
  const lines = listTextLines(element);
  if (!isIngredientList(element, lines)) return [lines.join(' ')];
  const rows = element.find('li:not(:has(li)), tr').toArray();
  return rows.length > 1 ? rows.map((row) => listTextLines($(row)).join(' ')) : lines;
}

function readProperty($: CheerioAPI, name: string, element: Selection): string[] {
  const content = element.attr('content');
  if (content) return [content];
  return name.includes('ingredient') ? readIngredientLines($, element) : listTextLines(element);
}

function readItem($: CheerioAPI, scope: Selection): SchemaNode {
  const properties = scope
    .find(PROPERTY_SELECTOR)
    .toArray()
    .flatMap((node) => {
      const names = (node.attribs.itemprop ?? node.attribs.property ?? '').split(/\s+/).map(normalizeTerm);
      return names.map((name) => ({ name, element: $(node) }));
    })
    // Nested items, such as the author and the reviews, have names of their own.
    .filter(({ name, element }) => name !== 'name' || element.parent().closest(SCOPE_SELECTOR)[0] === scope[0]);
  const item = Object.fromEntries(
    [...groupItems(properties, ({ name }) => name)].map(([name, group]) => [
      name,
      group.flatMap(({ element }) => readProperty($, name, element)),
    ]),
  );
  // The properties of a nested `NutritionInformation` item were collected with the recipe's own.
  return {
    ...item,
    nutrition: {
      calories: item.calories,
      proteincontent: item.proteincontent,
      carbohydratecontent: item.carbohydratecontent,
      fatcontent: item.fatcontent,
      servingsize: item.servingsize,
    },
  };
}

/** Returns the `Recipe` items in microdata or RDFa, then the whole page as one, for properties outside their item. */
export function listMicrodataRecipes($: CheerioAPI): SchemaNode[] {
  const scopes = $(RECIPE_SELECTOR)
    .toArray()
    .map((scope) => $(scope));
  const outermostScopes = scopes.filter((scope) => scope.parent().closest(RECIPE_SELECTOR).length === 0);
  return [...outermostScopes, $.root()].map((scope) => readItem($, scope));
}
