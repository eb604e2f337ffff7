import type { CallService } from '../../src/services/call/types';
import { createBrowserCallService } from './browserCallService';
import { SAMPLE_SCRIPT, ScriptedCallService } from './scriptedCallService';

/** Real media by default, and the scripted call with `?call=scripted`. */
export function createPreviewCallService(): CallService {
  return new URL(location.href).searchParams.get('call') === 'scripted'
    ? new ScriptedCallService(SAMPLE_SCRIPT)
    : createBrowserCallService();
}
