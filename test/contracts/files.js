/* eslint-env jest */
const fs = require('fs')
const { fileURLToPath } = require('url')

async function writeText (files, path, text) {
  const writer = await files.openWriter(path)
  await writer.append(Buffer.from(text))
  await writer.close()
}

const readText = async (files, path) => fs.readFileSync(fileURLToPath(await files.locate(path)), 'utf8')

// What the core may expect of any files service. getFiles returns one over empty folders.
function testFilesContract (getFiles) {
  let files
  beforeEach(() => { files = getFiles() })

  test('reads back any range of what was appended', async () => {
    const writer = await files.openWriter('media/deep/a.bin')
    await writer.append(Uint8Array.of(0, 1, 2))
    await writer.append(Uint8Array.of(9, 255, 4, 9).subarray(1, 3))
    await writer.close()

    const reader = await files.openReader('media/deep/a.bin')
    expect(reader.size).toBe(5)
    expect([...await reader.read(3, 100)]).toEqual([255, 4])
    expect([...await reader.read(0, 2)]).toEqual([0, 1])
    expect([...await reader.read(5, 1)]).toEqual([])
    await reader.close()
  })

  test('a new writer starts from an empty file', async () => {
    await writeText(files, 'a.txt', 'a longer text')
    await writeText(files, 'a.txt', 'short')
    expect(await readText(files, 'a.txt')).toBe('short')
  })

  test('abort leaves no file, also after close', async () => {
    const open = await files.openWriter('media/open')
    await open.append(Uint8Array.of(1))
    await open.abort()
    const closed = await files.openWriter('media/closed')
    await closed.close()
    await closed.abort()
    expect(await files.list('media')).toEqual([])
  })

  test('lists the files of a folder, and not its folders', async () => {
    await writeText(files, 'media/a.jpg', 'abc')
    await writeText(files, 'media/inner/b.jpg', 'x')
    expect(await files.list('media')).toEqual([{ name: 'a.jpg', size: 3 }])
  })

  test('tells a missing file from an empty one', async () => {
    await writeText(files, 'empty', '')
    expect(await files.size('empty')).toBe(0)
    expect(await files.size('nowhere/a')).toBeNull()
    expect(await files.locate('nowhere/a')).toBeNull()
    expect(await files.list('nowhere')).toEqual([])
    await expect(files.remove('nowhere/a')).resolves.toBeUndefined()
    await expect(files.openReader('nowhere/a')).rejects.toBeDefined()
  })

  test('moves into a new folder, and over an older file', async () => {
    for (const text of ['first', 'second']) {
      await writeText(files, 'scratch/a', text)
      await files.move('scratch/a', 'media/new/a')
      expect(await readText(files, 'media/new/a')).toBe(text)
    }
    expect(await files.list('scratch')).toEqual([])
    expect(await files.list('media/new')).toHaveLength(1)
  })

  test('moving a missing file fails and spares the target', async () => {
    await writeText(files, 'media/a', 'kept')
    await expect(files.move('scratch/gone', 'media/a')).rejects.toBeDefined()
    expect(await readText(files, 'media/a')).toBe('kept')
  })

  test('takes a name as it is', async () => {
    const name = 'Résumé 100% #2 (a%20b)? 📁.pdf'
    await writeText(files, `scratch/${name}`, 'text')
    expect(await files.list('scratch')).toEqual([{ name, size: 4 }])
    expect(await readText(files, `scratch/${name}`)).toBe('text')
  })

  test('removes a folder with all that it holds', async () => {
    await writeText(files, 'recovery/1/a', 'x')
    await files.remove('recovery')
    expect(await files.size('recovery/1/a')).toBeNull()
  })

  test('clearScratch spares the documents', async () => {
    for (const path of ['scratch/inner/a', 'scratchpad/a']) await writeText(files, path, 'x')
    await files.clearScratch()
    expect(await files.size('scratch/inner/a')).toBeNull()
    expect(await files.size('scratchpad/a')).toBe(1)
  })

  test('reports free space in bytes', async () => {
    expect(await files.freeSpace()).toBeGreaterThan(1e6)
  })
}

module.exports = { readText, testFilesContract, writeText }
