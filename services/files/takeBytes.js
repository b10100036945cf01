import { File } from 'expo-file-system';

/** The picker copies the file into the app's cache. That copy is removed, read or not. */
export async function takeBytes({ uri }, maxBytes) {
  const copy = new File(uri);
  try {
    return copy.size > maxBytes ? null : await copy.bytes();
  } finally {
    copy.delete();
  }
}
