/** The system's photo picker, which needs no permission. The file picker can't reach Photos. */
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import { cachedFile, unreadable, type PickedFile } from './PickerService';

/** Resolves to null if the user cancels. Absent in a browser. */
export const pickPhoto: (() => Promise<PickedFile | null>) | null = async () => {
  const { assets } = await launchImageLibraryAsync({
    // With both, the file is copied as it is, and not decoded before its limits are checked.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch(unreadable);
  return assets?.[0] ? cachedFile(assets[0].uri, assets[0].fileName ?? 'Photo') : null;
};
