import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the deployment's settings to app.json. Every export and native build evaluates this file. */
export default function configureApp({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL (received "${apiUrl}")`);
  }

  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    plugins: [...(config.plugins ?? []), './plugins/withoutDevClient.js'],
    extra: { apiUrl },
  };
}
