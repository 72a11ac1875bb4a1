import type { z } from 'zod';

export const STORAGE_VERSION = 1;

/** Returns the validated data, or undefined if `data` is invalid. */
export type Validator<Data> = (data: unknown) => Data | undefined;

/** A later release wrote the value. It is not corrupt, and must be left as it is. */
export class NewerVersionError extends Error {
  constructor(version: number) {
    super(`Stored value has version ${version}; this release reads version ${STORAGE_VERSION}.`);
  }
}

export function createValidator<Data>(schema: z.ZodType<Data>): Validator<Data> {
  return (data) => schema.safeParse(data).data;
}

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

function parseEnvelope(text: string): { version?: unknown; data?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns undefined if `text` is corrupt. */
export function parseValue<Data>(text: string, validate: Validator<Data>): Data | undefined {
  const envelope = parseEnvelope(text);
  if (typeof envelope?.version === 'number' && envelope.version > STORAGE_VERSION) {
    throw new NewerVersionError(envelope.version);
  }
  return envelope?.version === STORAGE_VERSION ? validate(envelope.data) : undefined;
}
