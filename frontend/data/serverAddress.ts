/** Expo writes the setting into the bundle at build time. */
export const serverAddress: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;
