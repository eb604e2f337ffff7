import type { Schemas } from '../api/types';

/** The payload of each event that the server sends. */
export interface ServerEvents {
  'resource:changed': Schemas['ResourceChangedEvent'];
  'message:new': Schemas['Message'];
  'message:read': Schemas['MessageReadEvent'];
  'notification:new': Schemas['Notification'];
  'call:participant': Schemas['CallParticipant'];
  'call:signal': Schemas['CallSignal'];
  'call:replaced': Schemas['CallConnection'];
}

/** The payload and the acknowledgement of each event that the app sends. */
export interface ClientEvents {
  'thread:join': {
    payload: Schemas['ThreadJoinRequest'];
    acknowledgement: Schemas['ThreadJoinAcknowledgement'];
  };
  'thread:leave': {
    payload: Schemas['ThreadJoinRequest'];
    acknowledgement: Schemas['Acknowledgement'];
  };
  'message:send': {
    payload: Schemas['MessageSendRequest'];
    acknowledgement: Schemas['MessageSendAcknowledgement'];
  };
  'message:read': {
    payload: Schemas['MessageReadRequest'];
    acknowledgement: Schemas['Acknowledgement'];
  };
  'call:update': {
    payload: Schemas['CallUpdate'];
    acknowledgement: Schemas['CallUpdateAcknowledgement'];
  };
  'call:signal': {
    payload: Schemas['CallSignal'];
    acknowledgement: Schemas['Acknowledgement'];
  };
  'call:leave': {
    payload: Schemas['CallConnection'];
    acknowledgement: Schemas['Acknowledgement'];
  };
}
