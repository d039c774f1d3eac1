/* eslint-env jest */
import fs from 'fs'
import os from 'os'
import path from 'path'

import { testFilesContract } from '../contracts/files'
import { createFiles } from '../services/files'

let directory
beforeEach(() => { directory = fs.mkdtempSync(path.join(os.tmpdir(), 'files-')) })
afterEach(() => fs.rmSync(directory, { recursive: true }))

testFilesContract(() => createFiles(directory))
