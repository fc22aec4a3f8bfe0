import AsyncStorage from '@react-native-async-storage/async-storage';

import { trackUncaughtErrors } from '@/entities/usage';
import { launch } from '@/launch';
import { createNativeServices } from '@/modules/native-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; see mobile/.env.example');

trackUncaughtErrors();
launch({ apiUrl, storage: AsyncStorage, services: createNativeServices() });
