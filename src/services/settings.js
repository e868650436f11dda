// Expo fills these in when it bundles, and only where a name is spelled out in full.
export function readSettings() {
  const given = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_REGION: process.env.EXPO_PUBLIC_FIREBASE_REGION,
  };
  const [apiKey, projectId, region] = Object.values(given).map((value) => value?.trim());
  const missing = Object.keys(given).filter((name) => !given[name]?.trim());
  return { settings: { apiKey, projectId, region }, missing };
}
