// A reader is `{ family, readHtml?(page), readJson?(json) }`. Each function gives nothing for a source that is not its
// product's, and otherwise any of `{ entries, bells, term, startMonday }`. The first reader that answers has the source.
import { plainTable } from './plainTable.js';
import { zhengfangNew } from './zhengfangNew.js';
import { zhengfangNewJson } from './zhengfangNewJson.js';

export const READERS = [zhengfangNew, zhengfangNewJson, plainTable];
