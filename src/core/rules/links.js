import { URL } from 'whatwg-url-minimum'

import { lengthProblem, limits } from './limits'
import { halfWidth, isLongerThan, storable, withoutInvisibles } from './text'

const WEB_SCHEME = /^(?:https?(?::[/\\]*|;?\/\/))*(https?)(?::[/\\]*|;?\/\/)/i
// "example.org:8080" is a host and a port, but "tel:911" is not.
const OTHER_SCHEME = /^(?:(?:tel|sms|fax|callto):|[a-z][a-z\d+.-]*:(?!$|\d+(?:[/?#]|$)))/i
const SCHEME_AFTER_WEB = /^(?:(?:mailto|tel|sms):|[a-z]+:\/\/)/i
// Brackets, quotes, and the marks of Markdown and of chats.
const WRAPPED = /^(?:<([^|]*)(?:\|.*)?>|["“”„'‘«「`](.*)["”“'’»」`]|\*\*(.*)\*\*|\((.*)\)|!?\[[^\]]*\]\((.*?)(?: "[^"]*")?\)|\[([^:]*|https?:.*)\])[.,;!]?$/is
const HOST = /^(?:\[.+\]|[^\s!-,/:-@[-^`{-~«»\u2010-\u2027]+)(?::\d*)?$/
const DOMAIN = /^(?:[^.]+\.)+[^.\d][^.]+(?::\d+)?$/
const ADDRESS_OR_PORT = /^(?:\d+(?:\.\d+){3}|\[.+\]|localhost|[^.\d][^.]*:\d+)(?::\d+)?$/i
const OPENERS = { ')': '(', ']': '[', '>': '<', '”': '“' }
const LINE_END = /\s*[\r\n\u2028\u2029]\s*/g

// A file's name or a search may hold spaces, and an e-mail may wrap a line. These are other text.
const OTHER_TEXT = [
  /\s(?:https?:\/\/|www\.)/i,
  /\t|\n\s*\n|[\r\n]\s*\S+ +\S/,
  /^[^\s/]+\/[^\s?]*(?: +[^\s./?=]+){2,}[.!?]?$/
]

const NOT_AN_ADDRESS = 'This is not a web address. Try one like example.org/page.'

const countOf = (text, character) => text.split(character).length - 1

// A path may end in a full stop or in a bracket of its own, as "Inc." and "Cell_(biology)" do.
function withoutSentenceEnd (text) {
  const last = text.slice(-1)
  const isUnpaired = last === '"' ? countOf(text, last) % 2 : OPENERS[last] && countOf(text, last) > countOf(text, OPENERS[last])
  return isUnpaired || /[,，。]/.test(last) ? text.slice(0, -1) : text
}

function unwrap (typed) {
  for (let text = typed; ;) {
    const inner = (text.match(WRAPPED)?.slice(1).find(Boolean) ?? withoutSentenceEnd(text)).trim()
    if (inner === text) return text
    text = inner
  }
}

function findProblem ({ text, scheme, rest, authority, url }) {
  if (!text) return 'Enter a web address.'
  if (OTHER_TEXT.some(pattern => pattern.test(rest))) return 'Enter one web address, with no other text. A space inside it is written %20.'
  if (scheme ? SCHEME_AFTER_WEB.test(rest) : OTHER_SCHEME.test(text)) return 'Only http and https addresses can be saved.'
  if (!scheme && authority.includes('@')) return 'This looks like an e-mail address, not a web address.'
  if (text.endsWith('…')) return 'This address is cut short at “…”. Copy the link itself, not its text.'
  if (!scheme && !DOMAIN.test(authority) && !ADDRESS_OR_PORT.test(authority)) return NOT_AN_ADDRESS
  if (!HOST.test(authority.replace(/^\S*@/, '')) || /^\.|\.\.|^www$/.test(authority) || !URL.canParse(url)) return NOT_AN_ADDRESS
  return lengthProblem('An address', url, limits.url)
}

// A Chinese or Japanese keyboard types wide letters and stops. In a path they may be meant.
const withNarrowStart = text => /^[ａ-ｚＡ-Ｚ]/.test(text) ? halfWidth(text) : text.replace(/^(https?)：/i, '$1:')

// All that a link needs once it is stored. Typed text is held to more, since a slip can still be put right then.
const isWebAddress = url => /^https?:\/\/\S+$/.test(url) && !isLongerThan(url, limits.url) && URL.canParse(url)

// Gives { url } or { problem }. The address keeps its letters as typed, so that it stays readable and searchable.
// One that is still the stored address is left as it is.
export function parseLink (typed, storedUrl) {
  if (typed === storedUrl && isWebAddress(typed)) return { url: typed }
  const tooLong = lengthProblem('An address', typed.trim(), limits.url)
  if (tooLong) return { problem: tooLong }
  const text = unwrap(withNarrowStart(withoutInvisibles(storable(typed)).trim()))
  const scheme = text.match(WEB_SCHEME)?.[1].toLowerCase()
  const rest = text.replace(scheme ? WEB_SCHEME : /^\/\//, '')
  const [start] = rest.split(/[/\\?#]/)
  const authority = start.replace(/[^@]*$/, name => halfWidth(name).toLowerCase().replace(/。/g, '.').replace(/[.;:!]+$/, ''))
  // A line break inside a path is where an e-mail wrapped it.
  const path = rest.slice(start.length).replace(LINE_END, '').replace(/\s/g, encodeURIComponent)
  const url = `${scheme ?? 'https'}://${authority}${path}`
  const problem = findProblem({ text, scheme, rest, authority, url })
  return problem ? { problem } : { url }
}

// The percent-encoded form that browsers and PDF readers expect.
export const linkHref = url => new URL(url).href

export const linkHost = url => url.split(/[/\\?#]/)[2].replace(/^.*@|:\d*$/g, '')
