import { insertRows } from './sql'

export async function readPreferences (tx) {
  const rows = await tx.all('SELECT key, value FROM preference')
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]))
}

export const writePreferences = (tx, values) => insertRows(
  tx,
  'preference',
  Object.entries(values).map(([key, value]) => ({ key, value })),
  'ON CONFLICT DO UPDATE SET value = excluded.value'
)
