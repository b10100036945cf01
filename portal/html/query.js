/** The outermost elements under `node` that pass the test, in page order. */
export function findAll(node, test, found = []) {
  for (const child of node?.children ?? []) {
    if (typeof child === 'string') continue;
    if (test(child)) found.push(child);
    else findAll(child, test, found);
  }
  return found;
}

export const findOne = (node, test) => findAll(node, test)[0];

export const hasClass = (name) => (element) =>
  element.attributes.class?.includes(name) && element.attributes.class.split(/\s+/).includes(name);

export const hasTag = (tag) => (element) => element.tag === tag;

export const isNamed = (name) => (element) => element.attributes.id === name || element.attributes.name === name;

export const childElements = (node) => node.children.filter((child) => typeof child !== 'string');

export const selectedOption = (select) => findOne(select, (option) => 'selected' in option.attributes);
