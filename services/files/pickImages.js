import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { takeBytes } from './takeBytes';

/** Gives each chosen image's bytes, or null for one over `maxBytes`. A browser ignores `limit`. */
export async function pickImages(limit, maxBytes) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: limit,
    // The server cannot decode HEIC. Android converts it to JPEG at any quality below 1, and iOS in this mode.
    quality: 0.9,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return Promise.all((assets ?? []).map((asset) => takeBytes(asset, maxBytes)));
}
