import type { Schemas } from '../api/types';

/** The payload of each event that the server sends. */
export interface ServerEvents {
  'resource:changed': Schemas['ResourceChangedEvent'];
  'message:new': Schemas['Message'];
  'message:read': Schemas['MessageReadEvent'];
  'notification:new': Schemas['Notification'];
}

/** The payload and the acknowledgement of each event that the app sends. */
export interface ClientEvents {
  'thread:join': {
    payload: Schemas['ThreadJoinRequest'];
    acknowledgement: Schemas['ThreadJoinAcknowledgement'];
  };
  'message:send': {
    payload: Schemas['MessageSendRequest'];
    acknowledgement: Schemas['MessageSendAcknowledgement'];
  };
  'message:read': {
    payload: Schemas['MessageReadRequest'];
    acknowledgement: Schemas['Acknowledgement'];
  };
}
