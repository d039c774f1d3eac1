// Colour is drawn with borders, which print even where backgrounds are turned off.
export const STYLES = `
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; color: #323232; font: 10.5pt/1.5 Roboto, -apple-system, 'Segoe UI', Arial, sans-serif; overflow-wrap: anywhere; word-wrap: break-word }
h1, h2 { margin: 0; font-weight: 600; line-height: 1.25 }
.label, .fact, .missing { font-family: 'Roboto Mono', Menlo, Consolas, monospace; color: #6b6b6b }
.label { font-size: 7.5pt; letter-spacing: .03em }
.label b { color: #323232; letter-spacing: .12em; text-transform: uppercase }

.cover { page-break-inside: avoid }
.swatch { border-top: 190pt solid var(--folder); border-radius: 3pt }
h1 { margin: 36pt 0 18pt; padding-bottom: 18pt; border-bottom: .75pt solid #ddd; font-size: 34pt }
.cover .fact { font-size: 11pt; margin: 4pt 0 }
.cover + .item { page-break-before: always }

.item { margin-bottom: 22pt }
.whole, header, img, .missing, .entry { page-break-inside: avoid }
header { page-break-after: avoid; margin-bottom: 7pt; padding-top: 7pt; border-top: .75pt solid #ddd }
.label b::before { content: ''; display: inline-block; margin-right: 6pt; border: 3pt solid var(--folder); border-radius: 1pt }
h2 { margin-top: 3pt; font-size: 14pt }
.tags { margin-top: 2pt }
.tag { display: inline-block; margin: 2pt 1pt 0 0; padding: 0 6pt; border: .75pt solid #FF492F; border-radius: 8pt; color: #CC2D15; font-size: 8pt }

.text, .entry { white-space: pre-wrap; tab-size: 4; orphans: 2; widows: 2 }
.text { unicode-bidi: plaintext; text-align: start }
.fact { margin-bottom: 4pt; font-size: 9pt }
.address { margin-bottom: 4pt; word-break: break-all }
a { color: #CC2D15; text-underline-offset: 3pt }
img { display: block; margin: 0 auto }
img + .text, .missing + .text { margin-top: 7pt }
.missing { padding: 30pt; border: .75pt dashed #bbb; border-radius: 3pt; font-size: 9pt; text-align: center }
.entry { padding: 1.5pt 0; padding-inline-start: 18pt }
.depth-1 { margin-inline-start: 18pt }
.done { color: #6b6b6b }
.box { display: inline-block; width: 18pt; margin-inline-start: -18pt; font-size: 12pt; line-height: 1 }
`
