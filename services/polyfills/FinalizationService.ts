/**
 * three's renderer makes a FinalizationRegistry, which Hermes may lack. The standard never promises that its
 * callback is run, and the 3D View frees its own objects, so one that does nothing serves.
 */
class IdleRegistry {
  register = (): void => undefined;
  unregister = (): boolean => false;
}

if (!globalThis.FinalizationRegistry) Object.assign(globalThis, { FinalizationRegistry: IdleRegistry });
