import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { readPicked } from './readPicked';

/** Gives `[{ size, read() }]`. The system's picker needs no permission. A browser ignores `limit`. */
export async function pickImages(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: limit,
    // An iPhone then hands over JPEG in place of HEIC, which the server cannot decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map((asset) => ({ size: asset.fileSize, read: () => readPicked(asset) }));
}
