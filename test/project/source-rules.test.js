/* eslint-env jest */
const { findFaults } = require('../../scripts/source-rules')

test.each([
  ['views/pages/a.js', "import { x } from '@core/db/tags'", 'views may not import it'],
  ['views/pages/a.js', "import { x } from '../../platform'", 'views may not import it'],
  ['core/items/a.js', "export { x } from '@platform/files'", 'core may not import it'],
  ['core/items/a.js', "const x = require('../drafts')", 'core/items comes before core/drafts'],
  ['core/db/a.js', "import('@core/items')", 'core/db comes before core/items'],
  ['core/extras/a.js', "import '@core/utils'", 'core/extras has no place'],
  ['core/items/a.js', "import { Platform } from 'react-native'", 'plain Node'],
  ['core/items/a.js', 'window.close()', 'services'],
  ['platform/files/index.js', "import 'react-native-share'", '.native.js'],
  ['platform/files/index.js', 'globalThis.fetch(address)', 'no network'],
  ['platform/files/index.native.js', "import { downloadFile } from '@dr.pogodin/react-native-fs'", 'no network'],
  ['views/a.js', 'new WebSocket(address)', 'no network'],
  ['views/a.js', 'console.warn(title)', 'log']
])('%s may not have: %s', (file, source, reason) => {
  expect(findFaults(file, source)[0]).toContain(reason)
})

test.each([
  ['views/pages/a.js', "import { x } from '@core/items'; export const A = () => <x.Y />"],
  ['core/drafts/a.js', "import { x } from '@core/items'; const document = x; document.toString()"],
  ['platform/share/index.native.js', "import 'react-native-share'; import '@core/utils/errors'"]
])('%s may have: %s', (file, source) => {
  expect(findFaults(file, source)).toEqual([])
})
