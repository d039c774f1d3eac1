export async function readingFile (files, path, work) {
  const reader = await files.openReader(path)
  try {
    return await work(reader)
  } finally {
    await reader.close()
  }
}

// Calls work(append). After a failure no part of the file stays.
export async function writingFile (files, path, work) {
  const writer = await files.openWriter(path)
  try {
    const result = await work(writer.append)
    await writer.close()
    return result
  } catch (error) {
    await writer.abort().catch(() => {})
    throw error
  }
}

// A scratch file that cannot be removed now goes at the next launch.
export const dropScratch = (files, path) => files.remove(path).catch(() => {})
