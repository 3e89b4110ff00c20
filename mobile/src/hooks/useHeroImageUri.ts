import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Story } from '../domain/savedArticle';
import { useServices } from '../services/Services';

/** The stored copy of the image if there was one when the article opened, or else its URL. */
export function useHeroImageUri({ id, imageUrl }: Story): string | null | undefined {
  const { imageStore } = useServices();
  const isStored = useMemo(() => imageStore.findUri(id) !== undefined, [imageStore, id]);
  const { data: dataUri, isLoading } = useQuery({
    queryKey: ['stored-image', id],
    queryFn: () => imageStore.readDataUri(id),
    enabled: isStored,
    staleTime: 'static',
    gcTime: 0,
  });
  return isLoading ? undefined : (dataUri ?? imageUrl);
}
