import { splitLines } from '@core/meals/recipes/recipeText';
import { type CheerioAPI, load } from 'cheerio/slim';

export type Selection = ReturnType<CheerioAPI>;
type HtmlNode = Selection[number];

const BLOCK_TAG_PATTERN = /^(?:article|blockquote|br|dd|div|figcaption|h[1-6]|hr|li|ol|p|section|title|tr|ul)$/;
const CELL_TAG_PATTERN = /^(?:dt|td|th)$/;
const SKIPPED_TAG_PATTERN = /^(?:button|footer|iframe|nav|noscript|script|select|style|svg|template)$/;
const INVISIBLE_CHARACTER_PATTERN = /(?!\s)[\p{Control}\p{Format}\p{Surrogate}]/gu;
const MAX_PAGE_TEXT_LENGTH = 16_000;
const LEADING_CONTEXT_LENGTH = 3000;

function renderText(node: HtmlNode, keepsNewlines: boolean): string {
  if (node.nodeType === 3) return keepsNewlines ? node.data : node.data.replace(/\s+/g, ' ');
  const tagName = 'tagName' in node ? node.tagName : '';
  if (!('children' in node) || SKIPPED_TAG_PATTERN.test(tagName)) return '';
  const text = node.children.map((child) => renderText(child, keepsNewlines)).join('');
  if (BLOCK_TAG_PATTERN.test(tagName)) return `\n${text}\n`;
  if (CELL_TAG_PATTERN.test(tagName)) return ` ${text} `;
  // Adjacent spans, such as an amount, a unit and a food, are spaced by the page's styles.
  return tagName === 'span' && node.prev?.nodeType === 1 && /^[\p{L}\p{N}(]/u.test(text) ? ` ${text}` : text;
}

function renderSelection(selection: Selection, keepsNewlines: boolean): string {
  const texts = selection.toArray().map((node) => renderText(node, keepsNewlines));
  return texts.join('\n').replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Returns the text of `selection`, one line for each block element. */
export function listTextLines(selection: Selection): string[] {
  return splitLines(renderSelection(selection, false));
}

/** Returns the lines of a structured-data string, without its tags and entities. */
export function decodeTextLines(text: string): string[] {
  const decodeHtml = (html: string): string => renderSelection(load(html).root(), true);
  // Publishing systems commonly escape a string that is HTML already, as in "salt &amp;amp; pepper".
  return splitLines(decodeHtml(decodeHtml(text)));
}

/** Returns the page's text for the model. A long page is cut to the part around its ingredients heading. */
export function extractPageText(html: string): string {
  const text = listTextLines(load(html).root()).join('\n');
  if (text.length <= MAX_PAGE_TEXT_LENGTH) return text;
  const start = Math.max(0, text.search(/^ingredients\b.{0,30}$/im) - LEADING_CONTEXT_LENGTH);
  return text.slice(start, start + MAX_PAGE_TEXT_LENGTH).replace(INVISIBLE_CHARACTER_PATTERN, '');
}
