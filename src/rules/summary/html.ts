// Builds printable pages. Interpolated text is always escaped, so a name can never become markup.
import { escape } from 'es-toolkit';

export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number;

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes each interpolated value that is not already `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}

export interface PrintedPage {
  title: string;
  subtitle: string;
  body: Html;
}

const BASE_CSS = `
  @page { size: A4 portrait; margin: 10mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #000; font: 10pt -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  section + section { break-before: page; page-break-before: always; }
  header { margin-bottom: 4mm; padding-bottom: 2mm; border-bottom: 2pt solid #1b6844; }
  h1 { margin: 0; font-size: 17pt; }
  header p { margin: 1mm 0 0; color: #333; }
`;

/** A complete A4 document in which each of `pages` starts on a new sheet. */
export function buildPrintDocument(title: string, pages: PrintedPage[], css: string): string {
  const sections = pages.map(
    (page) =>
      html`<section>
        <header>
          <h1><bdi>${page.title}</bdi></h1>
          <p>${page.subtitle}</p>
        </header>
        ${page.body}
      </section>`,
  );
  const style: Html = { markup: `<style>${BASE_CSS}${css}</style>` };
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
