// A4, in points.
export const PAPER = { width: 595, height: 842, margin: 54 }

export const MARGIN_STYLE = `@page { margin: ${PAPER.margin}pt }`
