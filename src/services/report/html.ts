/** Text that is safe to insert into a document. Only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | false | Html | HtmlValue[];

/** A template tag that escapes every interpolated string, so that user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + renderValue(values[index] ?? false));
  return { markup: parts.join('') };
}

function renderValue(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
