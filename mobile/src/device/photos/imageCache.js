import { Image } from 'expo-image';

/** expo-image stores each remote photo that it displays, outside the account's directory. */
export const imageCache = { clearCache: () => Image.clearDiskCache() };
