import { useEffect, useMemo, useState } from 'react';
import { prepareText } from '@/domain/electives/electiveIndex';
import { searchElectives, waysToLoosen } from '@/domain/electives/search';
import { useChoices } from './choices';
import { useCatalogue } from './useCatalogue';
import { useFit } from './useFit';

const FIRST_PAGE = 40;
const WARM_UP_DELAY_MS = 300;

/**
 * Searches the device's catalogue with the remembered filters and sort. `found` is searchElectives' answer, with
 * `loosen` added when it is empty, or null without a catalogue. `showMore` lengthens the list.
 */
export function useSearch(q) {
  const catalogue = useCatalogue();
  const { checker } = useFit();
  const filters = useChoices((choices) => choices.filters);
  const sort = useChoices((choices) => choices.sort);
  const query = useMemo(() => ({ ...filters, sort, q }), [filters, sort, q]);
  const [lengthened, setLengthened] = useState(null);
  const limit = lengthened?.query === query ? lengthened.limit : FIRST_PAGE;

  // The words are indexed between frames, after the list has been drawn and before the first keystroke needs them.
  const index = catalogue?.index;
  useEffect(() => {
    let timer =
      index &&
      setTimeout(function step() {
        if (!prepareText(index)) timer = setTimeout(step);
      }, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index]);

  const found = useMemo(() => {
    if (!catalogue) return null;
    const page = searchElectives(catalogue.index, query, { limit, checker });
    return page.total > 0 ? page : { ...page, loosen: waysToLoosen(catalogue.index, query, { checker }) };
  }, [catalogue, query, limit, checker]);

  return useMemo(() => {
    const showMore = () => found.total > limit && setLengthened({ query, limit: limit * 2 });
    return { query, found, showMore, termKey: checker?.termKey };
  }, [query, found, limit, checker]);
}
