/** Other running copies of the app. A device has none; see the web twin. */

export async function isOnlyTab(): Promise<boolean> {
  return true;
}

export function watchOtherTabs(_key: string, _onWritten: (text: string) => void): void {}

export function askBeforeClosing(_hasUnsavedWork: () => boolean): void {}

export function askToKeepStorage(): void {}
