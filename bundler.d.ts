/** Metro turns a file that is imported into the number of a bundled asset. */
declare module '*.bin' {
  const asset: number;
  export default asset;
}

/** Expo writes these into the bundle. They are described in .env.example. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_FEEDBACK_ADDRESS?: string;
    EXPO_PUBLIC_MAPTILER_KEY?: string;
    EXPO_PUBLIC_MAPTILER_DAY_STYLE?: string;
    EXPO_PUBLIC_MAPTILER_NIGHT_STYLE?: string;
    EXPO_PUBLIC_DATADOG_CLIENT_TOKEN?: string;
    EXPO_PUBLIC_DATADOG_APPLICATION_ID?: string;
    EXPO_PUBLIC_DATADOG_SITE?: string;
  }
}
