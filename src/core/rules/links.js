import { URL } from 'whatwg-url-minimum'

import { lengthProblem, limits } from './limits'
import { storable, withoutInvisibles } from './text'

const WEB_SCHEME = /^(?:https?:[/\\]*)*(https?):[/\\]*/i
// "example.org:8080" is a host and a port, but "tel:911" is not.
const OTHER_SCHEME = /^(?:(?:tel|sms|fax|callto):|[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$)))/i
const WRAPPED = /^(?:<(.*)>|["“”'‘«](.*)["”“'’»]|\((.*)\)|\[[^\]]*\]\((.*)\))$/s
const DOMAIN = /^(?:[^.,;!]+\.)+[^.,;!\d][^.,;!]+\.?(?::\d+)?$/
const ADDRESS_OR_PORT = /^(?:\d+(?:\.\d+){3}|\[.+\]|localhost|[^.\d][^.]*:\d+)(?::\d+)?$/i

const NOT_AN_ADDRESS = 'This is not a web address. Try one like example.org/page.'

function unwrap (typed) {
  const text = withoutInvisibles(storable(typed)).trim()
  return (text.match(WRAPPED)?.slice(1).find(Boolean) ?? text).trim()
}

function findProblem ({ text, scheme, authority, url }) {
  if (!text) return 'Enter a web address.'
  if (/\s(?:https?:\/\/|www\.)/i.test(text)) return 'Enter one web address, with no other text.'
  if (!scheme && OTHER_SCHEME.test(text)) return 'Only http and https addresses can be saved.'
  if (!scheme && authority.includes('@')) return 'This looks like an e-mail address, not a web address.'
  if (!scheme && !DOMAIN.test(authority) && !ADDRESS_OR_PORT.test(authority)) return NOT_AN_ADDRESS
  if (/\s|^\.|\.\./.test(authority) || !URL.canParse(url)) return NOT_AN_ADDRESS
  return lengthProblem('An address', url, limits.url)
}

// Gives { url } or { problem }. The address keeps its letters as typed, so that it stays readable and searchable.
export function parseLink (typed) {
  const text = unwrap(typed)
  const scheme = text.match(WEB_SCHEME)?.[1].toLowerCase()
  const rest = text.replace(scheme ? WEB_SCHEME : /^\/\//, '')
  const [authority] = rest.split(/[/\\?#]/)
  const host = authority.replace(/[^@]*$/, name => name.toLowerCase())
  // A line break inside a path is where an e-mail wrapped it.
  const path = rest.slice(authority.length).replace(/\s*[\r\n]\s*/g, '').replace(/\s/g, encodeURIComponent)
  const url = `${scheme ?? 'https'}://${host}${path}`
  const problem = findProblem({ text, scheme, authority, url })
  return problem ? { problem } : { url }
}

// The percent-encoded form that browsers and PDF readers expect.
export const linkHref = url => new URL(url).href

export const linkHost = url => url.split(/[/\\?#]/)[2].replace(/^.*@|:\d*$/g, '')
