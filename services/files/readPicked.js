import { File } from 'expo-file-system';

/** The bytes of an asset from the document or image picker, as an ArrayBuffer. */
export const readPicked = (asset) => new File(asset.uri).arrayBuffer();
