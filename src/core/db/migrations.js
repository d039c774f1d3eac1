import { AppError, errorCodes } from '@core/utils/errors'

// Entry n takes a library from format n to n + 1. A released entry is never edited.
export const migrations = [[
  `CREATE TABLE folder (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    color TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    itemCount INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'CREATE INDEX folderByName ON folder (nameKey, sortOrder)',
  'CREATE INDEX folderByUpdate ON folder (updatedAt, sortOrder)',
  'CREATE INDEX folderByCreation ON folder (createdAt, sortOrder)',

  // Lists read these rows, so the body lives apart and a short preview stands in for it.
  `CREATE TABLE item (
    num INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    folderId TEXT NOT NULL REFERENCES folder (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('note', 'photo', 'voice', 'pdf', 'link', 'checklist')),
    title TEXT NOT NULL,
    hasDefaultTitle INTEGER NOT NULL,
    preview TEXT NOT NULL,
    url TEXT,
    filePath TEXT,
    fileSize INTEGER,
    durationMs INTEGER,
    pageCount INTEGER,
    entryCount INTEGER NOT NULL,
    doneCount INTEGER NOT NULL,
    tickedToBottom INTEGER NOT NULL,
    pinned INTEGER NOT NULL,
    pinnedAt INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX itemInFolder ON item (folderId, pinned, updatedAt, num, id)',
  'CREATE INDEX itemByPin ON item (pinnedAt) WHERE pinned = 1',
  'CREATE INDEX itemRecency ON item (num, updatedAt)',
  'CREATE INDEX itemByType ON item (type, fileSize)',
  `CREATE TABLE itemBody (
    itemNum INTEGER PRIMARY KEY REFERENCES item (num) ON DELETE CASCADE,
    body TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE checklistEntry (
    id TEXT PRIMARY KEY NOT NULL,
    itemId TEXT NOT NULL REFERENCES item (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    done INTEGER NOT NULL,
    depth INTEGER NOT NULL CHECK (depth IN (0, 1)),
    position INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX entryInList ON checklistEntry (itemId, position)',

  'CREATE TABLE tag (id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL) STRICT',
  // folderId repeats the item's, so that a folder's chips are found without reading its items.
  `CREATE TABLE itemTag (
    itemId TEXT NOT NULL REFERENCES item (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tag (id),
    folderId TEXT NOT NULL,
    PRIMARY KEY (itemId, tagId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX itemTagByTag ON itemTag (tagId, folderId)',
  'CREATE INDEX itemTagByFolder ON itemTag (folderId, tagId)',

  // Events outlive their item and folder, so they have no foreign keys.
  `CREATE TABLE activityEvent (
    id TEXT PRIMARY KEY NOT NULL,
    itemId TEXT,
    folderId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('created', 'edited', 'deleted')),
    at INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX activityByTime ON activityEvent (at, kind)',

  'CREATE TABLE recentSearch (query TEXT PRIMARY KEY NOT NULL, at INTEGER NOT NULL) STRICT',
  'CREATE TABLE preference (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT',
  'CREATE TABLE looseFile (path TEXT PRIMARY KEY NOT NULL, origin TEXT) STRICT',
  'CREATE TABLE sparePages (id INTEGER PRIMARY KEY, filler BLOB NOT NULL) STRICT',

  'CREATE TABLE removals (count INTEGER NOT NULL, cleaned INTEGER NOT NULL, rewritten INTEGER NOT NULL) STRICT',
  'INSERT INTO removals VALUES (0, 0, 0)',
  ...Object.entries({
    folderGone: 'DELETE ON folder',
    nameCut: 'UPDATE OF name ON folder WHEN new.name <> old.name',
    itemGone: 'DELETE ON item',
    headingCut: 'UPDATE OF title, url ON item WHEN new.title <> old.title OR new.url IS NOT old.url',
    bodyCut: 'UPDATE OF body ON itemBody WHEN substr(new.body, 1, length(old.body)) <> old.body',
    entryGone: 'DELETE ON checklistEntry',
    entryCut: 'UPDATE OF text ON checklistEntry WHEN substr(new.text, 1, length(old.text)) <> old.text',
    tagGone: 'DELETE ON itemTag',
    searchesGone: 'DELETE ON recentSearch WHEN NOT EXISTS (SELECT 1 FROM recentSearch)'
  }).map(([name, change]) => `CREATE TRIGGER ${name} AFTER ${change} BEGIN UPDATE removals SET count = count + 1; END`),

  `CREATE TRIGGER itemAdded AFTER INSERT ON item BEGIN
    UPDATE folder SET itemCount = itemCount + 1 WHERE id = new.folderId;
  END`,
  `CREATE TRIGGER itemRemoved AFTER DELETE ON item BEGIN
    UPDATE folder SET itemCount = itemCount - 1 WHERE id = old.folderId;
  END`,
  `CREATE TRIGGER itemMoved AFTER UPDATE OF folderId ON item WHEN new.folderId <> old.folderId BEGIN
    UPDATE folder SET itemCount = itemCount - 1 WHERE id = old.folderId;
    UPDATE folder SET itemCount = itemCount + 1 WHERE id = new.folderId;
    UPDATE itemTag SET folderId = new.folderId WHERE itemId = new.id;
  END`,
  `CREATE TRIGGER tagUnlinked AFTER DELETE ON itemTag BEGIN
    DELETE FROM tag WHERE id = old.tagId AND NOT EXISTS (SELECT 1 FROM itemTag WHERE tagId = old.tagId);
  END`
]]

export async function readFormat (tx, newest = migrations.length) {
  const { user_version: format } = await tx.get('PRAGMA user_version')
  if (format > newest) {
    throw new AppError(errorCodes.NEWER_FORMAT, 'A newer version of the app wrote this library. Update the app to open it.')
  }
  return format
}

// Runs inside one transaction, so an upgrade happens whole or not at all.
export async function migrate (tx, steps = migrations) {
  const format = await readFormat(tx, steps.length)
  if (format === steps.length) return
  for (const statement of steps.slice(format).flat()) await tx.run(statement)
  await tx.run(`PRAGMA user_version = ${steps.length}`)
}
