import type { Place } from '@/services/api/generated';
import { createSearchText, filterByQuery } from '@/utils/search';
import { requireMember, type RouteRequest, type Routes } from './route';

const PLACES: Place[] = [
  { id: '2996944', name: 'Lyon', address: 'Lyon, France', lat: 45.75, lng: 4.85 },
];

export const placeRoutes: Routes = {
  'GET /places/search': (request: RouteRequest): Place[] => {
    requireMember(request);
    return filterByQuery(PLACES, request.query.get('q') ?? '', (place) =>
      createSearchText([place.name]),
    );
  },
};
