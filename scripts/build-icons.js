// Draws every bitmap icon from resources/icon.svg.
const { chromium } = require('playwright-core')
const { ensureChromium, launchOptions } = require('./chromium')
const { inProject, readText } = require('./native/project')

const SIZES = {
  'resources/icon.png': 256,
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png': 192,
  'ios/OfflineFolderOrganizer/Images.xcassets/AppIcon.appiconset/icon.png': 1024,
  'ios/OfflineFolderOrganizer/Images.xcassets/LaunchMark.imageset/mark.png': 480
}

async function drawIcons () {
  ensureChromium()
  const browser = await chromium.launch(launchOptions())
  const page = await browser.newPage()
  await page.setContent(`<body style="margin: 0">${readText('resources/icon.svg')}</body>`)
  for (const [file, size] of Object.entries(SIZES)) {
    await page.setViewportSize({ width: size, height: size })
    await page.screenshot({ path: inProject(file) })
  }
  await browser.close()
}

drawIcons()
