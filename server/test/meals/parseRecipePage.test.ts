import { describe, expect, test } from 'vitest';

import { extractPageText } from '../../src/recipes/htmlText';
import { parseRecipePage } from '../../src/recipes/parseRecipePage';

const LINES = ['2 eggs', '1 cup milk'];
const RECIPE = { '@context': 'https://schema.org', '@type': 'Recipe', name: 'Custard', recipeIngredient: LINES };
const RECIPE_JSON = JSON.stringify(RECIPE);

const createScript = (json: string) => `<script type="application/ld+json">${json}</script>`;
const parseFields = (fields: object) => parseRecipePage(createScript(JSON.stringify({ ...RECIPE, ...fields })));
const parseMicrodata = (html: string) =>
  parseRecipePage(`<div itemscope itemtype="http://schema.org/Recipe">${html}</div>`);

describe('JSON-LD', () => {
  test.each([
    ['an array', `[{"@type":"WebSite","name":"Site"},${RECIPE_JSON}]`],
    ['a graph', `{"@graph":[{"@type":"Person","name":"Cook"},${RECIPE_JSON}]}`],
    ['a main entity', `{"@type":"WebPage","mainEntity":${RECIPE_JSON}}`],
    ['a list after a recipe without ingredients', `[{"@type":"Recipe","name":"Related"},${RECIPE_JSON}]`],
    [
      'several types, with the legacy property',
      JSON.stringify({ '@type': ['Article', 'http://schema.org/Recipe'], name: 'Custard', ingredients: LINES }),
    ],
    [
      'prefixed keys',
      JSON.stringify({ '@type': 'schema:Recipe', 'schema:name': 'Custard', 'schema:recipeIngredient': LINES }),
    ],
    ['CDATA markers', `//<![CDATA[\n${RECIPE_JSON}\n//]]>`],
    ['an HTML comment', `<!-- ${RECIPE_JSON} -->`],
    ['concatenated documents', `{"@type":"WebSite"};\n${RECIPE_JSON};`],
    [
      'comments and trailing commas',
      '{"@type":"Recipe", // type\n"name":"Custard","recipeIngredient":["2 eggs","1 cup milk",],}',
    ],
    ['raw newlines and invalid escapes', RECIPE_JSON.replace('{', '{"description":"Mom\\\'s\n\tbest",')],
    ['unescaped quotes', RECIPE_JSON.replace('{', '{"description":"The "best" in a 9" pan",')],
  ])('is read from %s', (_, json) => {
    expect(parseRecipePage(createScript(json))).toMatchObject({ name: 'Custard', ingredientLines: LINES });
  });

  test('a malformed script does not hide the next one', () => {
    expect(parseRecipePage(createScript('{"name": oops}') + createScript(RECIPE_JSON))?.name).toBe('Custard');
  });

  test.each([
    ['lines in one string', '2 eggs\n1 cup milk'],
    ['a comma-separated string', '2 eggs, 1 cup milk'],
    ['an HTML list', '<ul><li>2 <b>eggs</b></li><li>1 cup milk</li></ul>'],
    [
      'nested arrays with headings and blanks',
      [
        ['For the base:', '2  eggs', ''],
        ['1&nbsp;cup milk', null],
      ],
    ],
    ['lines broken by a template', ['2\n  eggs', '1 cup\n  milk']],
    ['an object with numeric keys', { 0: '2 eggs', 2: '1 cup milk' }],
    ['an item list', { '@type': 'ItemList', itemListElement: LINES.map((name) => ({ '@type': 'ListItem', name })) }],
    [
      'property values',
      [
        { value: 2, name: 'eggs' },
        { value: '1', unitText: 'cup', name: 'milk' },
      ],
    ],
  ])('ingredients are read from %s', (_, recipeIngredient) => {
    expect(parseFields({ recipeIngredient })?.ingredientLines).toEqual(LINES);
  });

  test('text loses doubly escaped entities and unstorable characters', () => {
    expect(parseFields({ name: 'Mac &amp;amp; cheese\0 &#8211; mom&#039;s\ud800' })?.name).toBe("Mac & cheese – mom's");
  });

  test.each([
    [6, 6],
    ['Serves four', 4],
    ['4-6', 6],
    [['4', '4 to 6 servings'], 4],
    ['24 cookies (12 servings)', 12],
    [['1', '1 loaf (10 slices)'], 10],
    ['Makes 2 dozen', 24],
    ['9-inch pie', null],
    ['1 1/2 cups', null],
    ['0', null],
  ])('the yield %j is %j servings', (recipeYield, expectedServings) => {
    expect(parseFields({ recipeYield })?.servings).toBe(expectedServings);
  });

  test.each([
    ['a numbered paragraph', '1. Whisk. 2. Bake.'],
    ['HTML paragraphs', '<p>Whisk.</p><p>Bake.</p>'],
    [
      'sections of steps',
      [
        {
          '@type': 'HowToSection',
          name: 'Base',
          itemListElement: [{ name: 'One', text: 'Whisk.' }, { name: 'Bake.' }],
        },
      ],
    ],
  ])('steps are read from %s', (_, recipeInstructions) => {
    expect(parseFields({ recipeInstructions })?.steps).toEqual(['Whisk.', 'Bake.']);
  });

  test.each([
    [
      { calories: '1,250 calories', proteinContent: '12,5 g', fatContent: 7.125 },
      { kcal: 1250, proteinG: 12.5, carbG: null, fatG: 7.125 },
    ],
    [{ calories: '2092 kJ' }, expect.objectContaining({ kcal: 500 })],
    [{ calories: '2452 kJ / 586 kcal' }, expect.objectContaining({ kcal: 586 })],
    [{ calories: '180 kcal', servingSize: '100 g' }, null],
    [{ calories: '0 calories' }, null],
  ])('reads the nutrition %j', (nutrition, expectedNutrients) => {
    expect(parseFields({ nutrition })?.statedNutrients).toEqual(expectedNutrients);
  });

  test('a reference to another node is resolved', () => {
    const graph = [
      { ...RECIPE, nutrition: { '@id': '#facts' } },
      { '@id': '#facts', calories: 210 },
    ];
    expect(parseRecipePage(createScript(JSON.stringify({ '@graph': graph })))?.statedNutrients?.kcal).toBe(210);
  });

  test('the category gives the meals', () => {
    expect(parseFields({ recipeCategory: ['Brunch', 'Dessert'] })?.meals).toEqual(['breakfast', 'snack']);
  });
});

describe('microdata', () => {
  test.each([
    ['one element each', '<li itemprop="recipeIngredient">2\n <a>eggs</a><li itemprop="recipeIngredient">1 cup milk'],
    [
      'meta elements',
      '<meta itemprop="ingredients" content="2 eggs"><meta itemprop="ingredients" content="1 cup milk">',
    ],
    ['one list', '<ul itemprop="recipeIngredient"><li><div>2</div><div>eggs</div></li><li>1 cup milk</li></ul>'],
    ['one block', '<div itemprop="ingredients recipeIngredient"><b>Base:</b><br>2 eggs<br>1 cup milk</div>'],
    [
      'adjacent spans',
      '<p itemprop="ingredients"><span>2</span><span>eggs</span></p><p itemprop="ingredients"><span>1</span><span>cup</span><span>milk</span></p>',
    ],
    [
      'table rows',
      '<table><tr itemprop="ingredients"><td>2</td><td>eggs</td></tr><tr itemprop="ingredients"><td>1 cup</td><td>milk</td></tr></table>',
    ],
  ])('ingredients are read from %s', (_, html) => {
    expect(parseMicrodata(html)?.ingredientLines).toEqual(LINES);
  });

  test('nested items give their nutrition and not their names', () => {
    const recipe = parseMicrodata(`<p itemprop="author" itemscope><span itemprop="name">Cook</span></p>
      <h2 itemprop="name">Custard</h2><p itemprop="recipeYield">Serves 2</p><p itemprop="recipeIngredient">2 eggs</p>
      <p itemprop="nutrition" itemscope><span itemprop="calories">210</span></p>`);
    expect(recipe).toMatchObject({ name: 'Custard', servings: 2, statedNutrients: { kcal: 210 } });
  });

  test('properties without an item take the heading and the printed servings', () => {
    const html = '<h1>Custard</h1><p>Serves: 3</p><p itemprop="recipeIngredient">2 eggs</p>';
    expect(parseRecipePage(html)).toMatchObject({ name: 'Custard', servings: 3, ingredientLines: ['2 eggs'] });
  });

  test('RDFa is read like microdata', () => {
    const html =
      '<div typeof="schema:Recipe"><b property="schema:name">Custard</b><p property="schema:recipeIngredient">2 eggs</p></div>';
    expect(parseRecipePage(html)).toMatchObject({ name: 'Custard', ingredientLines: ['2 eggs'] });
  });
});

test.each([
  ['an empty page', ''],
  ['a page without structured data', '<h2>Ingredients</h2><li>2 eggs</li>'],
  ['a recipe without ingredients', createScript('{"@type":"Recipe","name":"Custard","recipeIngredient":[]}')],
])('%s gives null', (_, html) => {
  expect(parseRecipePage(html)).toBeNull();
});

test('the text of a long page keeps the part with the ingredients', () => {
  const text = extractPageText(`${'<p>A story about custard.</p>'.repeat(2000)}<h2>Ingredients</h2><li>2 eggs</li>`);
  expect([text.length < 16_000, text.endsWith('Ingredients\n2 eggs')]).toEqual([true, true]);
});
