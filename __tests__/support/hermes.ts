/** Importing this takes from the test's globals what Hermes lacks. */
import lacks from '../../scripts/hermesLacks';

// Some libraries take another path where they find this.
globalThis.HermesInternal = {};

lacks.globals.forEach((name) => Object.defineProperty(globalThis, name, { value: undefined, writable: true }));
for (const [owner, names] of Object.entries(lacks.members)) names.forEach((name) => delete globalThis[owner][name]);
for (const [owner, names] of Object.entries(lacks.methods)) {
  // Jest shares some classes with its own process, and those are left alone.
  if (globalThis[owner] instanceof Object) names.forEach((name) => delete globalThis[owner].prototype[name]);
}
