import type { Platform } from 'react-native';

export type PhoneOs = typeof Platform.OS;
