// JSON too large for AsyncStorage, kept in files. Not in the cache folder, which the system may empty at any time.
import { File, Paths } from 'expo-file-system';

const fileNamed = (name) => new File(Paths.document, `${name}.json`);

export async function readLarge(name) {
  const file = fileNamed(name);
  return file.exists ? JSON.parse(await file.text()) : undefined;
}

/** Writes beside the old copy first, so a full disk leaves that one whole. */
export async function writeLarge(name, value) {
  const [draft, file] = [fileNamed(`${name}.draft`), fileNamed(name)];
  draft.create({ overwrite: true });
  try {
    draft.write(JSON.stringify(value));
  } catch (error) {
    // Half a draft would hold the last free space, which the student's own data needs more.
    draft.delete();
    throw error;
  }
  // Neither platform moves a file onto another.
  if (file.exists) file.delete();
  draft.move(file);
}
