import { getDocumentAsync } from 'expo-document-picker';
import { takeBytes } from './takeBytes';

/** Lets the user choose a file. Gives null, or `{ name, bytes }`, where `bytes` is null for a file over `maxBytes`. */
export async function pickFile(maxBytes) {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : { name: assets[0].name, bytes: await takeBytes(assets[0], maxBytes) };
}
