import { getDocumentAsync } from 'expo-document-picker';
import { readPicked } from './readPicked';

/** Gives `{ name, size, read() }`, or null if the user cancels. Any type can be picked: exports are often misnamed. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  return asset ? { name: asset.name, size: asset.size, read: () => readPicked(asset) } : null;
}
