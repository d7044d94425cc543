import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '@/contexts/session';
import { withPatience } from '@/services/connection';
import type { MediaSource } from '@/services/media';

export type LoadedPicture = {
  uri: string | undefined;
  /** There is no picture, or it could not be fetched or drawn. */
  missing: boolean;
  markBroken: () => void;
  retry: () => void;
};

/** A picture kept on the phone, so that it shows offline too. */
export function usePicture(source: MediaSource | null): LoadedPicture {
  const { media } = useSession();
  const [broken, setBroken] = useState<MediaSource | null>(null);
  const { data, isError, refetch } = useQuery({
    queryKey: ['picture', source],
    queryFn: source ? () => withPatience(media.localUri(source)) : skipToken,
    retry: false,
    staleTime: Infinity,
    // The file may be dropped to make room once nothing shows it.
    gcTime: 0,
  });

  return {
    uri: data,
    missing: !source || isError || broken === source,
    markBroken: () => {
      if (source) media.forget(source);
      setBroken(source);
    },
    retry: () => void refetch().then(() => setBroken(null)),
  };
}
