import { backendUrl } from '@/services/campus/backendUrl';
import { getCampus } from '@/services/campus/campusStore';

/** The stand-in portal keeps one cookie, which only it can remove, and lets nothing be cached. */
export async function clearWebData() {
  const portal = new URL(getCampus().portal.url, backendUrl);
  await fetch(new URL('sign-out', portal), { method: 'POST', keepalive: true });
}
