import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { takeBytes } from './takeBytes';

/** Gives each chosen image's bytes, or null for one over `maxBytes`. A browser ignores `limit`. */
export async function pickImages(limit, maxBytes) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: limit,
    // An iPhone then hands over JPEG in place of HEIC, which the server cannot decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return Promise.all((assets ?? []).map((asset) => takeBytes(asset, maxBytes)));
}
