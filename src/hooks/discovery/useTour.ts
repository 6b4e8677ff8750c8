import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { getTour, type TourDetail } from '../../../api/generated';

export function useTour(tourId: string): UseQueryResult<TourDetail> {
  return useQuery({
    queryKey: ['tour', tourId],
    queryFn: ({ signal }) => getResponseData(getTour({ path: { tourId }, signal })),
  });
}
