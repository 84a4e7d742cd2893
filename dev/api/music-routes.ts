import type { CatalogueTrack } from '@/services/api/generated';
import { createSearchText, filterByQuery } from '@/utils/search';
import { requireMember, type RouteRequest, type Routes } from './route';

const TRACKS: CatalogueTrack[] = [
  { id: 't1', title: 'Dancing Queen', artist: 'ABBA', durationSec: 231 },
  { id: 't2', title: 'Timber', artist: 'Pitbull feat. Kesha', durationSec: 204 },
  { id: 't42', title: 'Get Lucky', artist: 'Daft Punk', durationSec: 369 },
];

export const musicRoutes: Routes = {
  'GET /music/search'(request: RouteRequest): CatalogueTrack[] {
    requireMember(request);
    return filterByQuery(TRACKS, request.query.get('q') ?? '', ({ title, artist }) =>
      createSearchText([title, artist]),
    );
  },
};
