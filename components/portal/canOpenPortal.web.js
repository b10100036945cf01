import { isOwnPath } from '@/domain/schemas/portal';

/** A browser lets the app into pages of its own origin only, which means the sample's stand-in. */
export const canOpenPortal = (campus) => Boolean(campus.portal) && isOwnPath(campus.portal.url);
