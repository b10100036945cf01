// A browser runs nothing once the page is closed, so a timer checks for as long as it is open.
const INTERVAL_MS = 30 * 60_000;
let check;
let timer;

export function defineBackgroundCheck(job) {
  check = job;
}

export async function scheduleBackgroundCheck(isWanted) {
  clearInterval(timer);
  if (isWanted) timer = setInterval(check, INTERVAL_MS);
}
