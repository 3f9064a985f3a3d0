const DEV_API_PORT = 4000;

/** The dev backend runs on the machine that serves the bundle, unless EXPO_PUBLIC_API_URL names another. */
export function getDevApiUrl(hostname) {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_API_PORT}`;
}
