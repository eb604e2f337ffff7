import Config from 'react-native-config';

export interface NativeConfig {
  apiUrl: string;
  sentryDsn?: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
  appleServiceId?: string;
  appleRedirectUri?: string;
}

function readVariable(name: string): string | undefined {
  return Config[name]?.trim() || undefined;
}

/** Reads the variables that react-native-config compiled in from `.env`. */
export function readNativeConfig(): NativeConfig {
  const apiUrl = readVariable('API_URL');
  if (!apiUrl) {
    throw new Error('API_URL is not set: add it to .env and rebuild the app');
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    sentryDsn: readVariable('SENTRY_DSN'),
    googleWebClientId: readVariable('GOOGLE_WEB_CLIENT_ID'),
    googleIosClientId: readVariable('GOOGLE_IOS_CLIENT_ID'),
    appleServiceId: readVariable('APPLE_SERVICE_ID'),
    appleRedirectUri: readVariable('APPLE_REDIRECT_URI'),
  };
}
