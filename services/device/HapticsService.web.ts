/** Browsers offer only a coarse buzz, so the web app stays still. */
const still = (): void => undefined;

export const haptics = { tick: still, success: still, warning: still };
