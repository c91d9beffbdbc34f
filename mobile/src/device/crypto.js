import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const generateUuid = randomUUID;

export const crypto = {
  /** Resolves with a string that holds 122 random bits. */
  generateSalt: async () => randomUUID(),
  /** Resolves with the hexadecimal SHA-256 digest of the salted secret. */
  hashSecret: (secret, salt) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${secret}`),
};
