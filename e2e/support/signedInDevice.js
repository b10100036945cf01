import { signIn } from './account.js';
import { seedSemester } from './device.js';

/** A device with a semester, on which `account` has signed in. */
export async function signedInDevice(page, account, semester) {
  await seedSemester(page, semester);
  await signIn(page, account);
}
