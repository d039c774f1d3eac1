import escape from 'lodash/escape'

class Markup {
  constructor (source) { this.source = source }

  toString () { return this.source }
}

// For the app's own constants only.
export const trusted = source => new Markup(source)

function toSource (value) {
  if (value instanceof Markup) return value.source
  if (Array.isArray(value)) return value.map(toSource).join('')
  return value === false ? '' : escape(value)
}

// A template tag that escapes every value which is not itself markup, so that the owner's text stays text.
export const html = (pieces, ...values) => trusted(pieces.reduce((source, piece, index) => source + toSource(values[index - 1]) + piece))

export const textBlock = text => text !== '' && html`<div class="text">${text}</div>`

export const factBlock = fact => html`<div class="fact">${fact}</div>`
