/** A device's store updates the app; see the web twin. */

export function keepAppOffline(_onUpdateReady: () => void): void {}

export function restartUpdated(): void {}
