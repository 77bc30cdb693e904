import { html, type Html } from './html';

export const GRID_CSS = `
  .grid { width: 100%; margin-bottom: 6mm; border-collapse: collapse; table-layout: fixed; break-inside: avoid; page-break-inside: avoid; }
  .grid caption { padding-bottom: 1.5mm; font-size: 12pt; font-weight: bold; text-align: left; }
  .grid th, .grid td { padding: 1mm; border: 0.6pt solid #000; font-size: 8.5pt; text-align: center; overflow-wrap: anywhere; }
  .grid tbody tr { height: 11mm; }
  .grid .name { width: 46mm; font-size: 9.5pt; text-align: left; }
  .grid .set { white-space: nowrap; }
  .grid .points { width: 11mm; }
  .grid .self { background: #d9e3dd; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
`;

export interface GridRow {
  name: string;
  /** This row's score against the entry of each row, from its own side. Empty if unplayed. */
  scores: string[];
  /** Empty until the entry has played. */
  points: string;
}

/** Lets a score wrap between its sets, and not within one. */
function buildScoreHtml(score: string): Html[] {
  return score.split(' ').map((setText) => html`<span class="set">${setText}</span> `);
}

/** A round-robin grid, with blank cells for writing in the scores still to come. */
export function buildGridHtml(caption: string, rows: GridRow[]): Html {
  const bodyRows = rows.map(({ name, scores, points }, rowIndex) => {
    const cells = scores.map((score, index) =>
      index === rowIndex ? html`<td class="self"></td>` : html`<td>${buildScoreHtml(score)}</td>`,
    );
    return html`<tr>
      <th class="name">${rowIndex + 1}. <bdi>${name}</bdi></th>
      ${cells}
      <td>${points}</td>
    </tr>`;
  });
  const headings = rows.map((_row, index) => html`<th>${index + 1}</th>`);
  return html`<table class="grid">
    <caption>
      ${caption}
    </caption>
    <thead>
      <tr>
        <td class="name"></td>
        ${headings}
        <th class="points">Pts</th>
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}
