/** Files that other apps, such as Mail and Files, open in this one. */
import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { checkPlanFileSize } from '@/core/formats/zipReader';
import { newId } from '@/core/plan/ids';

import { cachedFile, unreadable, type PickedFile } from './PickerService';

const FILE_ADDRESS = /^(file|content):/;
const NAME_WITH_EXTENSION = /^[^/:]+\.\w+$/;

/** The system names the launching file for as long as the app runs, and it must be opened only once. */
let hasReadLaunch = false;

/** Android lends a stream that can't be read in parts, and iOS leaves a copy in the app's Inbox for good. */
async function takeIn(address: string): Promise<PickedFile> {
  const source = new File(address);
  const name = NAME_WITH_EXTENSION.test(source.name) ? source.name : 'Attachment';
  try {
    checkPlanFileSize(source.size);
    const folder = new Directory(Paths.cache, 'incoming');
    folder.create({ idempotent: true });
    const copy = new File(folder, newId());
    await source.copy(copy).catch(unreadable);
    return cachedFile(copy.uri, name);
  } finally {
    if (address.includes('/Documents/Inbox/') && source.exists) source.delete();
  }
}

/** Reports the file that launched the app, and each later one. A file past the limits rejects with a PlanFileError. */
export function watchIncomingFiles(onFile: (file: Promise<PickedFile>) => void): () => void {
  const receive = (address: string | null | undefined): void => {
    if (address && FILE_ADDRESS.test(address)) onFile(takeIn(address));
  };
  if (!hasReadLaunch) void Linking.getInitialURL().then(receive);
  hasReadLaunch = true;
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
