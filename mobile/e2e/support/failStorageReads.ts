/** Runs in the page. Makes each read of a key that starts with `keyPrefix` throw. */
export function failStorageReads(keyPrefix: string) {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key.startsWith(keyPrefix)) {
      throw new Error(`Simulated failure: key "${key}" is unreadable.`);
    }
    return getItem.call(this, key);
  };
}
