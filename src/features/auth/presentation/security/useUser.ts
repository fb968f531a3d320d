import {useApi} from '@/store/hooks';
import {userEndpoint} from '@aotoji/books/api/auth';
import {useQuery} from '@tanstack/react-query';

export function useUser() {
  const api = useApi();
  return useQuery({queryKey: ['user'], queryFn: () => api.call(userEndpoint, undefined)});
}
