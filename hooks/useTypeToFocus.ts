/** React Native passes hardware keys only to text inputs, so on a device a field must be tapped first. */

export const useTypeToFocus = (_field: string): void => undefined;
