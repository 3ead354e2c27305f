/** No other app hands files to a browser tab. */
export const watchIncomingFiles = (): (() => void) => () => undefined;
