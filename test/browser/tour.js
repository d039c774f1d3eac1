// Visits every screen and overlay with awkward content, and calls `visit(name, otherPage)` on each.
const { expect } = require('@playwright/test')

const { samplePdf } = require('../services/sample-pdf')

const FOLDER = 'Organic chemistry: reactions, mechanisms and lab work'

async function fillLibrary (app, visit) {
  await visit('home-empty')
  await app.createFolder('مشروع التخرج', 'Purple')
  await app.tap('New Folder')
  await app.sheet('New Folder')
  await app.tap('Save')
  await visit('folder-sheet')
  await app.tap('Close')
  await app.startInFolder(FOLDER)
  await visit('folder-empty')
  await app.addNote({ title: 'ملاحظات المحاضرة', body: 'الخلية هي وحدة البناء الأساسية في الكائنات الحية.' })
}

async function visitEditors (app, visit) {
  await app.add('Note')
  await app.field('Title').fill('Nucleophilic substitution: when each mechanism wins')
  await app.field('Note').fill('A strong nucleophile and an open carbon favour one step.\n\nA stable cation favours two.')
  await app.page.getByRole('switch', { name: 'Pin' }).tap()
  await app.addTags('exam', 'a very long tag of thirty long')
  await visit('note')
  await app.tap('Edit tags')
  await app.sheet('Tags')
  await visit('tag-sheet')
  await app.tap('Done')
  await app.back()

  await app.add('Link')
  await app.field('Web address').fill('chemistry')
  await app.tap('Save')
  await visit('link')
  await app.tap('Back')
  await visit('dialog')
  await app.tap('Keep editing')
  await app.field('Web address').fill('example.org/reactions/substitution')
  await app.back()

  await app.addPhotos([await app.picture()])
  await app.field('Caption').fill('The whiteboard after the lecture')
  await visit('photo')
  await app.back()
}

async function visitChecklist (app, visit) {
  await app.add('Checklist')
  await app.field('Title').fill('Lab kit')
  await app.tap('Add entry')
  await app.field('Entry').fill('- Safety\n  - [x] Goggles\n  - Gloves, the nitrile ones from the second drawer\n- دفتر المختبر')
  await visit('checklist-typing')
  await app.tap('Stop editing')
  await app.page.getByRole('switch', { name: 'Pin' }).tap()
  await visit('checklist')
  await app.back()
}

async function visitFiles (app, visit) {
  await app.add('Voice')
  await app.tap('Record')
  await expect(app.page.getByRole('timer')).not.toHaveText(/0:0[01]/)
  await visit('recorder')
  await app.tap('Stop')
  await expect(app.button('Play')).toBeVisible()
  await visit('player')
  await app.back()

  await app.pickFiles({ name: 'Syllabus.pdf', mimeType: 'application/pdf', buffer: await samplePdf(3) }, () => app.add('PDF'))
  await expect(app.field('Title')).toHaveValue('Syllabus')
  await visit('pdf')
  await app.back()
}

async function visitFolder (app, visit) {
  await visit('folder')
  await app.tap('Add item')
  await expect(app.dialog('Menu')).toBeVisible()
  await visit('menu')
  await app.page.keyboard.press('Escape')
  await app.button(/^Options for Nucleophilic/).tap()
  await app.choose('Move to folder')
  await app.sheet('Move to folder')
  await visit('move-sheet')
  await app.tap('Close')
  await app.tap('Options for example.org')
  await app.choose('Delete')
  await visit('undo')
  await app.back()
}

async function visitTabs (app, visit) {
  await visit('home')
  await app.tab('Search')
  await app.search('nucleo')
  await expect(app.results()).toHaveCount(1)
  await visit('search')
  await app.tab('Dashboard')
  await visit('dashboard')
  await app.tab('Settings')
  await visit('settings')
  await app.button(/^Storage and privacy/).tap()
  await visit('storage')
  await app.back()
  await app.tap('Licences')
  await visit('licences')
  const secondTab = await app.page.context().newPage()
  await secondTab.goto('/')
  await expect(secondTab.getByText('The app is already open')).toBeVisible()
  await visit('recovery', secondTab)
}

async function tour (app, visit) {
  for (const leg of [fillLibrary, visitEditors, visitChecklist, visitFiles, visitFolder, visitTabs]) await leg(app, visit)
}

// A phone's text size setting enlarges text and not icons. Text is sized by style rules here, and icons inline.
const doubleTextSize = page => page.evaluate(() => {
  for (const { style } of [...document.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px') && !style.fontFamily) style[property] = `${parseFloat(style[property]) * 2}px`
    }
  }
})

module.exports = { doubleTextSize, tour }
