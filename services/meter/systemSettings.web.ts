/** A web page can open neither the system's settings nor the browser's. */

export const openSystemSettings = null;
