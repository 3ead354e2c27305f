/** The device could not store a purchase, so it was not made. */

export class PurchaseStorageError extends Error {
  constructor() {
    super("The device's storage is full or not available, so nothing was bought. Free some space and try again.");
  }
}
