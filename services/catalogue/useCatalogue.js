import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { findElective } from '@/domain/electives/electiveIndex';
import { queryClient } from '@/services/backend/queryClient';
import { openCatalogue, syncCatalogue, useCatalogueStore } from './catalogueStore';
import { useChoices } from './choices';

const FRESH_MS = 60_000;

export const catalogueKeys = { all: ['catalogue'] };

/** Keeps the device's copy up to date while mounted. Gives the query, for its error and its `refetch`. */
export const useCatalogueSync = () =>
  useQuery({
    queryKey: catalogueKeys.all,
    queryFn: () => syncCatalogue().then(() => null),
    staleTime: FRESH_MS,
    meta: { keep: false },
  });

/** The tab stays mounted while others are shown, so coming back to it has to ask. */
export function refreshStaleCatalogue() {
  queryClient.refetchQueries({ queryKey: catalogueKeys.all, stale: true }, { cancelRefetch: false });
}

/** `{ index }`, or null while the device has no copy. */
export function useCatalogue() {
  useEffect(() => {
    openCatalogue();
  }, []);
  return useCatalogueStore((state) => state.catalogue);
}

/** `{ elective, summary }` from the device's copy, or undefined. */
export function useCatalogueElective(id) {
  const catalogue = useCatalogue();
  return useMemo(() => (catalogue ? findElective(catalogue.index, id) : undefined), [catalogue, id]);
}

/** Those of the ids that the catalogue still has, as `{ elective, summary }`. */
export function useCatalogueElectives(ids) {
  const catalogue = useCatalogue();
  return useMemo(
    () => (catalogue ? ids.map((id) => findElective(catalogue.index, id)).filter(Boolean) : []),
    [catalogue, ids],
  );
}

/** Leaves out the courses that the catalogue no longer has, if it is open. It does not open it. */
export function useShortlistCount() {
  const index = useCatalogueStore((state) => state.catalogue?.index);
  return useChoices(({ shortlist }) => shortlist.filter((id) => !index || findElective(index, id)).length);
}
