/** The system's file picker. */
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  uri: string;
  /** Known before the file is read, so that one past a limit costs no memory. */
  size: number;
  read: () => Promise<Uint8Array>;
}

/** Resolves to null if the user cancels. */
export async function pickFile(mimeTypes: string[] = ['*/*']): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  // Only a browser hands over the file itself.
  const file = asset.file ?? new File(asset.uri);
  return {
    name: asset.name,
    uri: asset.uri,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
