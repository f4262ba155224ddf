/** Returns the Firebase options of this build, or throws an error that names each missing setting. */
export function readFirebaseOptions() {
  // Expo inlines a variable only where it is written out in full.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
  const missingNames = Object.keys(settings).filter((name) => !settings[name]);
  if (missingNames.length > 0) throw new Error(`Missing required settings: ${missingNames.join(', ')}`);
  return { apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY, projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID };
}
