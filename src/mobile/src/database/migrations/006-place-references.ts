import type { Migration } from '.'

function createTriggers(table: string, columns: string[]): string[] {
  const assignments = columns.map((name) => `${name} = NULL`).join(', ')
  const clearColumns = `UPDATE ${table} SET ${assignments}`
  const hasLocation = columns
    .map((name) => `new.${name} IS NOT NULL`)
    .join(' OR ')
  const clearUnknownPlace = `ON ${table}
    WHEN (${hasLocation}) AND NOT EXISTS (SELECT 1 FROM places WHERE id = new.place_id)
    BEGIN ${clearColumns} WHERE row_id = new.row_id; END`
  return [
    `CREATE TRIGGER ${table}_place_deleted AFTER DELETE ON places
      BEGIN ${clearColumns} WHERE place_id = old.id; END`,
    `CREATE TRIGGER ${table}_place_inserted AFTER INSERT ${clearUnknownPlace}`,
    `CREATE TRIGGER ${table}_place_updated AFTER UPDATE OF ${columns.join(', ')} ${clearUnknownPlace}`,
  ]
}

/**
 * A recording has a location only while its place exists. A foreign key would leave the
 * coordinates, and would fail a write that follows the deletion, such as a late fix or an Undo.
 */
export const CREATE_PLACE_REFERENCES: Migration = [
  ...createTriggers('dictations', ['place_id', 'lat', 'lon']),
  ...createTriggers('meetings', ['place_id']),
]
