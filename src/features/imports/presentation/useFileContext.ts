import {useServices} from '@/services/context';
import {useUserRuntime} from '@/store/hooks';
import type {FileContext} from '../data/statementFile';

export function useFileContext(): FileContext {
  const {api, user, localBooks} = useUserRuntime();
  return {services: useServices(), api, userId: user.id, localBooks};
}
