import type {MemoryTables} from './memoryTables';
import {type Changes, TABLE_NAMES} from './tables';

/** Returns the changes that revert `changes`. Must be called before `changes` are applied to `memory`. */
export function invertChanges(memory: MemoryTables, {put, remove}: Changes): Changes {
  const inverse: Changes = {};
  for (const tableName of TABLE_NAMES) {
    const ids = [...(remove?.[tableName] ?? []), ...(put?.[tableName]?.map(record => record.id) ?? [])];
    if (ids.length === 0) continue;
    const storedRecords = ids.flatMap(id => memory.getRecord(tableName, id) ?? []);
    const storedIds = new Set(storedRecords.map(record => record.id));
    inverse.put = {...inverse.put, [tableName]: storedRecords};
    inverse.remove = {...inverse.remove, [tableName]: ids.filter(id => !storedIds.has(id))};
  }
  return inverse;
}
