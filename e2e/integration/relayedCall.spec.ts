import { startCall } from '../call/callFlow';
import { test } from '../call/coturn';
import { getReceivedMedia } from '../call/mediaProbe';
import { expect } from '../support/fixtures';

test('a relay-only call connects through coturn with credentials from the server', async ({
  server,
  openApp,
}) => {
  const { patientPage, doctorPage } = await startCall(server, openApp, 'relay');

  for (const page of [patientPage, doctorPage]) {
    expect((await getReceivedMedia(page)).localCandidateType).toBe('relay');
  }
});
