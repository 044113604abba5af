/** A key-value store that can fill up, become unreadable, or be cut off between two writes. */
export function memoryStore(contents = {}) {
  const values = new Map(Object.entries(contents));
  const disk = { values, full: false, unreadable: false, written: [], connect };

  /** One run of the app. After `killAfter(n)` it stores n more writes and then nothing. */
  function connect() {
    let allowance = Infinity;
    const check = () => {
      if (disk.unreadable) throw new Error('The disk cannot be read');
    };
    return {
      killAfter: (writes) => (allowance = writes),
      async keys(prefix) {
        check();
        return [...values.keys()].filter((key) => key.startsWith(prefix)).sort();
      },
      async read(keys) {
        check();
        return keys.map((key) => [key, values.get(key) ?? null]);
      },
      async readAll(prefix) {
        return this.read(await this.keys(prefix));
      },
      async write(entries, expected) {
        if (disk.full) throw new Error('The disk is full');
        if (expected && (values.get(expected[0]) ?? null) !== expected[1]) return false;
        if (allowance-- <= 0) throw new Error('The app was killed');
        for (const [key, value] of entries) {
          disk.written.push([key, value]);
          if (value === null) values.delete(key);
          else values.set(key, value);
        }
        return true;
      },
    };
  }

  return disk;
}
