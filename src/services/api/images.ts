import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../contexts/ApiContext';
import { encodeBase64 } from '../../utils/base64';
import { MINUTE_MS } from '../../utils/time';
import { IMAGE_CONTENT_TYPE } from '../device/images';
import { queryKeys } from './queryKeys';

const UNUSED_IMAGE_LIFETIME_MS = 5 * MINUTE_MS;

/**
 * Downloads the image at the API route `path` as a data URI. An `<Image>` with a remote URL would
 * leave private images unencrypted in the system's disk cache.
 *
 * `version` tells apart the images that one route serves over time, such as a replaced photo.
 */
export function useAuthenticatedImage(
  path: string | null | undefined,
  version?: string,
): UseQueryResult<string> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.images, path, version],
    queryFn: path
      ? async () => {
          const bytes = new Uint8Array(await api.downloadImage(path));
          return `data:${IMAGE_CONTENT_TYPE};base64,${encodeBase64(bytes)}`;
        }
      : skipToken,
    staleTime: query => (query.state.data === undefined ? 0 : 'static'),
    gcTime: UNUSED_IMAGE_LIFETIME_MS,
  });
}
