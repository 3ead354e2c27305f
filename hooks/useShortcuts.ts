/** React Native passes hardware keys only to text inputs, so on a device there are no shortcuts. */

export const useShortcuts = (): void => undefined;
