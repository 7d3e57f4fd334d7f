const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** HTML that is safe to place in a page. */
export class Markup {
  constructor(readonly source: string) {}
}

type Piece = Markup | Markup[] | string | number | false | null;

function sourceOf(piece: Piece | undefined): string {
  if (piece instanceof Markup) return piece.source;
  if (Array.isArray(piece)) return piece.map(sourceOf).join('');
  if (piece === false || piece == null) return '';
  return String(piece).replace(/[&<>"']/g, character => ENTITIES[character] ?? character);
}

/** A template in which every value is escaped, unless it is itself the result of one. */
export const markup = (template: TemplateStringsArray, ...pieces: Piece[]): Markup =>
  new Markup(template.map((text, index) => text + sourceOf(pieces[index])).join(''));

/** Text as a CSS string. Whatever could end the string or the style element is written as its code. */
export const cssString = (text: string): Markup =>
  new Markup(`'${text.replace(/[^\w\u0080-\uffff]/g, character => `\\${character.charCodeAt(0).toString(16).padStart(6, '0')}`)}'`);
