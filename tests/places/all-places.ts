import { CITY_COUNT, placeAt } from '@/lib/places/city-list';

export const ALL_PLACES = Array.from({ length: CITY_COUNT }, (_, row) => placeAt(row));
