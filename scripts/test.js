require('./install')
const { ensureChromium } = require('./chromium')
const { ensurePrograms } = require('./programs')
const { npm } = require('./run')

ensureChromium()
ensurePrograms(['zip', 'unzip'])
for (const script of ['lint', 'test:unit', 'test:browser']) npm('run', script)
