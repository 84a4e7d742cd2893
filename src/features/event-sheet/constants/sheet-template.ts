import { PAGE_MARGIN_POINTS } from '@/services/device/pdf-exporter';
import { PALETTES } from '@/theme/colors';

const colors = PALETTES.light;

// A section's title is in its <thead>, so that it repeats on each page of a long list.
const STYLES = `
  @page { margin: ${PAGE_MARGIN_POINTS}pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.foreground}; font: 10.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { padding: 16pt 18pt; border-radius: 10pt; background: ${colors.primary}; color: ${colors['on-primary']}; }
  h1 { margin: 2pt 0 6pt; font-size: 23pt; line-height: 1.15; }
  h2 { margin: 0; padding: 16pt 0 4pt; border-bottom: 1.5pt solid ${colors.primary}; font-size: 13pt; text-align: left; break-after: avoid; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th { padding: 0; }
  tr { break-inside: avoid; }
  td { padding: 4.5pt 8pt 4.5pt 0; border-bottom: 0.5pt solid ${colors.border}; vertical-align: top; }
  td:last-child { padding-right: 0; }
  .keep-with-next { break-after: avoid; }
  .keep-with-next td { padding-top: 9pt; color: ${colors.secondary}; font-size: 9pt; font-weight: 700; }
  .labels th { padding-top: 4pt; color: ${colors.secondary}; font-size: 8.5pt; font-weight: 400; }
  .notes { padding-top: 6pt; }
  .notes, .secondary { white-space: pre-wrap; orphans: 2; widows: 2; }
  .secondary { color: ${colors.secondary}; }
  .time { color: ${colors.info}; font-weight: 700; }
  .end { text-align: right; }
  .centre { padding-right: 0; text-align: center; }
  .box { display: inline-block; width: 12pt; height: 12pt; border: 1pt solid ${colors.secondary}; border-radius: 3pt; font-size: 9pt; line-height: 10pt; vertical-align: middle; }
  .avoid h2 { border-color: ${colors.danger}; color: ${colors.danger}; }
`;

/** A Mustache template for `SheetView`. Every tag is double-braced, so every value is escaped. */
export const SHEET_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>{{title}}</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>
    <p>{{heading}}</p>
    <h1>{{title}}</h1>
    <p><b>{{schedule}}</b></p>
    <p>{{venue}}</p>
  </header>

  {{#contacts.length}}
  <table>
    <thead><tr><th colspan="2"><h2>Contacts</h2></th></tr></thead>
    {{#contacts}}
    <tr>
      <td><b>{{name}}</b><p class="secondary">{{role}}</p></td>
      <td class="end"><p>{{phone}}</p><p>{{email}}</p></td>
    </tr>
    {{/contacts}}
  </table>
  {{/contacts.length}}

  {{#internalNotes}}
  <h2>Internal notes</h2>
  <p class="notes">{{internalNotes}}</p>
  {{/internalNotes}}

  {{#steps.length}}
  <table>
    <colgroup><col style="width: 62pt"><col></colgroup>
    <thead><tr><th colspan="2"><h2>Running order</h2></th></tr></thead>
    {{#steps}}
    {{#isFirstAfterMidnight}}<tr class="keep-with-next"><td colspan="2">After midnight</td></tr>{{/isFirstAfterMidnight}}
    <tr><td class="time">{{time}}</td><td><b>{{label}}</b><p class="secondary">{{note}}</p></td></tr>
    {{/steps}}
  </table>
  {{/steps.length}}

  {{#musicNote}}
  <h2>Music preferences</h2>
  <p class="notes">{{musicNote}}</p>
  {{/musicNote}}

  {{#musicLists}}
  <table class="{{list}}">
    <colgroup><col><col><col style="width: 40pt"></colgroup>
    <thead><tr><th colspan="3"><h2>{{listTitle}}</h2></th></tr></thead>
    {{#entries}}
    <tr><td><b>{{name}}</b></td><td>{{description}}</td><td class="secondary end">{{duration}}</td></tr>
    {{/entries}}
  </table>
  {{/musicLists}}

  {{#packingGroups.length}}
  <table>
    <colgroup><col style="width: 46pt"><col><col style="width: 52pt"><col style="width: 52pt"></colgroup>
    <thead>
      <tr><th colspan="4"><h2>Packing list</h2></th></tr>
      <tr class="labels"><th></th><th></th><th>Loaded</th><th>Returned</th></tr>
    </thead>
    {{#packingGroups}}
    <tr class="keep-with-next"><td colspan="4">{{category}}</td></tr>
    {{#lines}}
    <tr>
      <td><b>{{quantity}} ×</b></td>
      <td>{{name}}<p class="secondary">{{source}}</p></td>
      <td class="centre"><span class="box">{{#isLoaded}}✓{{/isLoaded}}</span></td>
      <td class="centre"><span class="box">{{#isReturned}}✓{{/isReturned}}</span></td>
    </tr>
    {{/lines}}
    {{/packingGroups}}
  </table>
  {{/packingGroups.length}}
</body>
</html>`;
