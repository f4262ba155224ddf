// Expo Go and the browser preview use none of the app's native configuration, so only its identity is taken.
import { readFileSync } from 'node:fs';
import path from 'node:path';

export default function createConfig({ projectRoot }) {
  const { expo } = JSON.parse(readFileSync(path.join(projectRoot, '../frontend/app.json'), 'utf8'));
  const { name, slug, scheme, version, userInterfaceStyle } = expo;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    extra: { devHost: process.env.ETUDIO_DEV_HOST },
  };
}
