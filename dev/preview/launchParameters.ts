import { parseLocale } from '../../src/services/device/locale';
import { establishSession } from '../../src/services/session/establishSession';
import type { DevelopmentServices } from '../testLogins/AppWithTestLogins';
import { fetchTestCredential } from '../testLogins/testIdentity';

const DEFAULT_API_URL = 'http://localhost:8080';

export function getApiUrl(): string {
  return new URL(location.href).searchParams.get('api') ?? DEFAULT_API_URL;
}

/**
 * Applies `?login=<subject>` and `?locale=`, then removes them from the address
 * so that a reload starts from the stored state.
 */
export async function applyLaunchParameters(
  services: DevelopmentServices,
): Promise<void> {
  const url = new URL(location.href);
  const subject = url.searchParams.get('login');
  const locale = url.searchParams.get('locale');

  if (subject) {
    const credential = await fetchTestCredential(
      services.config.apiUrl,
      subject,
    );
    sessionStorage.clear();
    await establishSession(services, credential);
  }
  if (locale) {
    await services.locale.applyLocale(parseLocale(locale));
  }

  url.searchParams.delete('login');
  url.searchParams.delete('locale');
  history.replaceState(null, '', url);
}
