import { createFinalURL, createQuerySerializer, defaultPathSerializer } from 'openapi-fetch';
import type { paths } from './generated/openapi';

/** The target of a download link, which lets the browser stream the file to disk. */
export function getDownloadPath(
  pathTemplate: keyof paths,
  communityId: string,
  query: Record<string, unknown>,
): string {
  return createFinalURL(pathTemplate, {
    baseUrl: '',
    params: { path: { communityId }, query },
    querySerializer: createQuerySerializer(),
    pathSerializer: defaultPathSerializer,
  });
}
