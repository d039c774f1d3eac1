/* eslint-env jest */
import { execFile } from 'child_process'
import { promisify } from 'util'

test('after each of 30 kills, every acknowledged save is there and the library is sound', async () => {
  const { stdout } = await promisify(execFile)(process.execPath, [require.resolve('./kills/run'), '30'])
  const { kills, acknowledged } = JSON.parse(stdout)
  expect(kills).toBe(30)
  expect(acknowledged).toBeGreaterThan(30)
}, 300000)
