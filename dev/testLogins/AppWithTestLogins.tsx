import { type ReactElement, useMemo, useState } from 'react';

import { App } from '../../src/App';
import type { IdentityService } from '../../src/services/device/identity';
import type { Services } from '../../src/services/services';
import { fetchTestCredential } from './testIdentity';
import { type TestLoginChoice, TestLoginChooser } from './TestLoginChooser';

/** Without `identity`, the chooser offers sample accounts only. */
export type DevelopmentServices = Omit<Services, 'identity'> & {
  identity?: IdentityService;
};

interface ChoiceRequest {
  resolve: (choice: TestLoginChoice) => void;
}

/** Renders the app with an identity service that opens the test login chooser. */
export function AppWithTestLogins({
  services,
}: {
  services: DevelopmentServices;
}): ReactElement {
  const [request, setRequest] = useState<ChoiceRequest | null>(null);

  const appServices = useMemo((): Services => {
    const identity: IdentityService = {
      availableProviders: ['apple', 'google'],
      async signIn(provider) {
        const choice = await new Promise<TestLoginChoice>(resolve =>
          setRequest({ resolve }),
        );
        setRequest(null);
        switch (choice.type) {
          case 'sample':
            return fetchTestCredential(services.config.apiUrl, choice.subject);
          case 'provider':
            return services.identity?.signIn(provider) ?? null;
          case 'cancel':
            return null;
        }
      },
      signOut: async () => services.identity?.signOut(),
    };
    return { ...services, identity };
  }, [services]);

  return (
    <>
      <App services={appServices} />
      {request && (
        <TestLoginChooser
          hasRealProvider={services.identity !== undefined}
          onChoose={request.resolve}
        />
      )}
    </>
  );
}
