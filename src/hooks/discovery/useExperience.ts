import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { getExperience, type ExperienceDetail } from '../../../api/generated';

export function useExperience(experienceId: string): UseQueryResult<ExperienceDetail> {
  return useQuery({
    queryKey: ['experience', experienceId],
    queryFn: ({ signal }) => getResponseData(getExperience({ path: { experienceId }, signal })),
  });
}
