/** `concat` copies whole arrays natively, where `flat` visits each element. */
export function concatArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
