const NAMESPACE = 'moasori:';

export const JOURNAL_KEY = `${NAMESPACE}journal`;
export const POINTER_KEY = `${NAMESPACE}generation`;
export const ENTITLEMENT_KEY = `${NAMESPACE}entitlement`;

const GENERATION_KEY_PATTERN = new RegExp(`^${NAMESPACE}(\\d+):`);

export function getRecordKey(generation: number, recordName: string): string {
  return `${NAMESPACE}${generation}:${recordName}`;
}

export function getChunkKeyPrefix(generation: number, tableName: string): string {
  return getRecordKey(generation, `${tableName}:`);
}

/** Returns undefined for a key that belongs to no generation. */
export function parseGeneration(key: string): number | undefined {
  const match = GENERATION_KEY_PATTERN.exec(key);
  return match ? Number(match[1]) : undefined;
}

/** The result is in the same generation as `key`, so an erase deletes it too. */
export function getQuarantineKey(key: string, timestamp: number): string {
  const prefix = GENERATION_KEY_PATTERN.exec(key)?.[0] ?? NAMESPACE;
  return `${prefix}quarantine:${timestamp}:${key.slice(prefix.length)}`;
}
