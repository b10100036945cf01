import { useQuery } from '@tanstack/react-query';
import { previewCatalogue } from './changes';

/** The backend's preview of a picked file. The last one stays in view while a changed choice is worked out. */
export const useImportPreview = (file, choices) =>
  useQuery({
    queryKey: ['import-preview', file.id, choices],
    queryFn: () => previewCatalogue(file, choices),
    placeholderData: (previous) => previous,
    meta: { keep: false },
    gcTime: 0,
    // Each refresh would upload the file again.
    staleTime: Infinity,
    refetchInterval: false,
  });
