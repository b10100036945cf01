import { getDocumentAsync } from 'expo-document-picker';
import { takeBytes } from './takeBytes';

/** Lets the user choose a file. Gives null, or `{ name, bytes }`, where `bytes` is null for a file over `maxBytes`. */
export async function pickFile(maxBytes) {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : { name: assets[0].name, bytes: await takeBytes(assets[0], maxBytes) };
}

/** Lets the user choose several. Gives each one's bytes, or nulls where together they are over `maxBytes`. */
export async function pickFiles(maxBytes) {
  const assets = (await getDocumentAsync({ base64: false, multiple: true })).assets ?? [];
  const total = assets.reduce((sum, { size }) => sum + (size ?? 0), 0);
  return Promise.all(assets.map((asset) => takeBytes(asset, total > maxBytes ? 0 : maxBytes)));
}
