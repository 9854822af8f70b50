import { html, type Html } from './html';

/** Renders a table of page one. Each row is one line high. */
export function renderListSection(title: string, rows: Html[]): Html {
  return html`<section>
    <h2>${title}</h2>
    <table class="list">
      ${rows}
    </table>
  </section>`;
}

export function renderTextRow(text: string): Html {
  return html`<tr>
    <td class="muted" colspan="3">${text}</td>
  </tr>`;
}
