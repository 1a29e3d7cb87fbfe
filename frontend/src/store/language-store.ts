// The reader's language: the device's until they choose one.
import type { Language } from '@carpool/domain/utils/text';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useLanguageStore = create(
  persist<{ language: Language }>(() => ({ language: getLocales()[0].languageCode === 'fr' ? 'fr' : 'en' }), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
