/* global TextDecoder */
import minBy from 'lodash/minBy'

import { formatSize } from '@core/rules/wording'
import { AppError } from '@core/utils'

import { APP, FORMAT, MANIFEST, MAX_PART_BYTES, partName } from './layout'
import { records } from './records'
import { refusals } from './refusals'
import { openZip } from './zip'

const JSON_FILE = /(?:^|\/)(?:organizer-backup|(?:folders|items|activity)\/\d+)\.json$/

const depthOf = name => name.split('/').length

// A desktop wraps the backup in a folder when it zips it again.
function findRoot (names) {
  const manifests = names.filter(name => `/${name}`.endsWith(`/${MANIFEST}`))
  const top = minBy(manifests, depthOf)
  if (!top) throw refusals.foreign()
  if (manifests.some(name => name !== top && depthOf(name) === depthOf(top))) throw refusals.several()
  return top.slice(0, -MANIFEST.length)
}

async function readJson (file, name) {
  if (!file) throw refusals.incomplete(name)
  if (file.size > MAX_PART_BYTES) throw refusals.tooLarge(`${name} is over ${formatSize(MAX_PART_BYTES)}`)
  const bytes = new Uint8Array(file.size)
  let filled = 0
  await file.copyTo(chunk => {
    if (filled + chunk.length > bytes.length) throw refusals.damaged(name)
    bytes.set(chunk, filled)
    filled += chunk.length
  }, name)
  try {
    // The decoder drops a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch {
    throw refusals.damaged(name, 'It is not JSON in UTF-8.')
  }
}

function checked (kind, json, name) {
  try {
    return records[kind](json, kind)
  } catch (error) {
    throw error instanceof AppError ? refusals.damaged(name, error.message) : error
  }
}

// All names given to and by the result are relative to the backup's root.
export async function openBackup (source) {
  const forEachFile = openZip(source)
  const sizes = new Map()
  const jsonFiles = new Map()
  await forEachFile(file => {
    if (file.name.includes('__MACOSX/')) return
    sizes.set(file.name, file.size)
    if (JSON_FILE.test(file.name)) jsonFiles.set(file.name, file)
  })
  const root = findRoot([...jsonFiles.keys()])
  const read = name => readJson(jsonFiles.get(root + name), name)

  const json = await read(MANIFEST)
  if (json?.app !== APP) throw refusals.foreign()
  if (json.format > FORMAT) throw refusals.newer()
  if (json.format !== FORMAT) throw refusals.damaged(MANIFEST, 'It names no known format.')
  const manifest = checked('manifest', json, MANIFEST)

  return {
    manifest,
    sizeOf: name => sizes.get(root + name),

    // Calls visit(content, name, shareDone) for each part in turn.
    async forEachPart (section, visit) {
      const partCount = manifest.parts[section]
      for (let number = 1; number <= partCount; number++) {
        const name = partName(section, number)
        await visit(checked(section, await read(name), name), name, number / partCount)
      }
    },

    // Calls visit(name, copyTo) once for each of `names`. copyTo(append) fails on a wrong checksum.
    async forEachMedia (names, visit) {
      const waiting = new Set(names.map(name => root + name))
      if (!waiting.size) return
      await forEachFile(async file => {
        if (file.size !== sizes.get(file.name) || !waiting.delete(file.name)) return
        const name = file.name.slice(root.length)
        await visit(name, append => file.copyTo(append, name))
      })
    }
  }
}
