/**
 * Built-ins that Node, browsers and TypeScript know, but that Hermes, the engine on devices, lacks or can't be counted
 * on for. The linter rejects them in our code, and the device tests remove them from under the libraries too.
 */
module.exports = {
  globals: [
    'Atomics',
    'Buffer',
    'FinalizationRegistry',
    'Float16Array',
    'Iterator',
    'SharedArrayBuffer',
    'WebAssembly',
    'crypto',
  ],
  members: {
    Array: ['fromAsync'],
    Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
    RegExp: ['escape'],
    Uint8Array: ['fromBase64', 'fromHex'],
  },
  methods: {
    AbortSignal: ['throwIfAborted'],
    Array: ['toReversed', 'toSorted', 'toSpliced', 'with'],
    ArrayBuffer: ['transfer', 'transferToFixedLength'],
    Map: ['getOrInsert', 'getOrInsertComputed'],
    Set: ['difference', 'intersection', 'isDisjointFrom', 'isSubsetOf', 'isSupersetOf', 'symmetricDifference', 'union'],
    String: ['isWellFormed', 'toWellFormed'],
    Uint8Array: ['toBase64', 'toHex'],
  },
};
