import type {Language} from '@aotoji/books/language';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export type LanguagePreference = Language | 'device';

/** Change it with useLanguagePreference.setState. */
export const useLanguagePreference = create<{language: LanguagePreference}>()(
  persist((): {language: LanguagePreference} => ({language: 'device'}), {
    name: 'language',
    storage: createJSONStorage(() => createAsyncStorage('preferences')),
  }),
);
