/* eslint-env jest */
import { execFileSync } from 'child_process'

import { getNotice } from '@core/notices'
import { getPreferences } from '@core/preferences'
import { searchActions } from '@core/search'

import { backUp, describeLibrary, fillLibrary, restore } from '../../services/backup-library'
import { startApp } from '../support'

test('all six types restore under another root with equal rows and file hashes', async () => {
  const old = await startApp()
  await fillLibrary(old)
  const zip = await backUp(old)
  expect(execFileSync('unzip', ['-t', zip], { encoding: 'utf8' })).toMatch(/No errors detected/)
  expect(old.select(getNotice).message).toBe('Backed up 6 items')

  const fresh = await startApp()
  const { ok, question } = await restore(fresh, zip)
  expect(ok).toBe(true)
  expect(question.message).toContain('2 folders, 6 items and 3 files (602 KB)')
  expect(fresh.select(getNotice).message).toBe('6 items added')
  const library = await describeLibrary(fresh)
  expect(library).toEqual(await describeLibrary(old))
  expect([library.item.length, library.media.length, library.scratch.length]).toEqual([6, 3, 0])
  expect(fresh.select(getPreferences)).toMatchObject({ sort: 'name', lastBackupAt: '' })
  expect(await fresh.run(searchActions.find('goggles'))).toMatchObject([{ title: 'Lab' }])
})
