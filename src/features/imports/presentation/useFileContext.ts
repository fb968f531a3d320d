import {useServices} from '@/services/context';
import {useBooks, useUserRuntime} from '@/store/hooks';
import type {FileContext} from '../data/statementFile';

export function useFileContext(): FileContext {
  const {api, user} = useUserRuntime();
  return {services: useServices(), api, userId: user.id, books: useBooks()};
}
