const DEVELOPMENT_SERVER_PORT = 4000;

/** `metroHostUri` is set only while Metro serves the app; the server then runs on the same computer. */
export function getServerUrl(configuredUrl: string | undefined, metroHostUri: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (!metroHostUri) {
    throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  }
  return `http://${metroHostUri.split(':')[0]}:${DEVELOPMENT_SERVER_PORT}`;
}
