import fc from 'fast-check';

/** Any of the 11,172 precomposed Hangul blocks. */
export const syllableArbitrary = fc
  .integer({ min: 0xac00, max: 0xd7a3 })
  .map((code) => String.fromCharCode(code));
