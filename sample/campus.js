import { readCampus } from '../api/campus/readCampus.js';
import { checked } from '../api/http/errors.js';
import { portalSchema } from '../domain/schemas/portal.js';

/** The made-up university. It keeps the packaged time zone and bells, and its portal is the stand-in. */
export const sampleCampus = () => ({
  ...readCampus(),
  name: 'Sample University',
  portal: checked(portalSchema, { url: '/sample-portal/' }),
  sample: true,
});
