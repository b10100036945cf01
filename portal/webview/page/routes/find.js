// Ids out of fetched answers. Each gives undefined where the answer has none.

/** What the server preset a field to. */
export const preset = (answer, selector) => answer.doc?.querySelector(selector)?.value;

export const firstGroup = (answer, pattern) => pattern.exec(answer.text)?.[1];

/** The number after `name =` or `name:` in a page's script. */
export const scriptNumber = (answer, name) => firstGroup(answer, new RegExp(`\\b${name}['"]?\\s*[:=]\\s*['"]?(\\d+)`));
