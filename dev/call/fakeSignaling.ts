import { ApiError } from '../../src/services/api/apiError';
import type { Schemas } from '../../src/services/api/types';
import type {
  CallSocket,
  Participant,
} from '../../src/services/call/signalingChannel';
import type { CallAccess } from '../../src/services/call/types';
import type { ServerEvents } from '../../src/services/socket/events';
import { createObservable } from '../../src/utils/observable';

const CALL_CHANNEL = 'scripted';
let connectionCount = 0;

/** One side's socket to an in-memory relay. It checks no permission. */
export class FakeCallSocket implements CallSocket {
  readonly isOnline = createObservable(true);
  readonly subscribeToStatus = this.isOnline.subscribe;
  isVisitClosed = false;

  private other: FakeCallSocket | null = null;
  private connectionId = '';
  private participant: Participant | undefined;
  private handlers: { event: string; handler(payload: unknown): void }[] = [];

  static createPair(): [FakeCallSocket, FakeCallSocket] {
    const first = new FakeCallSocket();
    const second = new FakeCallSocket();
    first.other = second;
    second.other = first;
    return [first, second];
  }

  /** Replaces this side's previous connection, as the join route does. */
  join(): CallAccess {
    this.deliver('call:replaced', {
      call_channel: CALL_CHANNEL,
      connection_id: this.connectionId,
    });
    this.connectionId = `connection-${++connectionCount}`;
    return {
      call_channel: CALL_CHANNEL,
      connection_id: this.connectionId,
      ice_servers: [],
      appointment: {
        is_other_side_in_call: this.other?.participant?.presence === 'present',
      },
    };
  }

  readonly on: CallSocket['on'] = (event, handler) => {
    const entry = { event, handler };
    this.handlers.push(entry);
    return () => {
      this.handlers = this.handlers.filter(other => other !== entry);
    };
  };

  readonly emit = (async (event, payload) => {
    const { connection_id: connectionId } =
      payload as Schemas['CallConnection'];
    if (!this.isOnline.getValue()) {
      throw new ApiError({ code: 'network', message: 'socket is offline' });
    }
    if (connectionId !== this.connectionId) {
      throw new ApiError({
        code: 'call_replaced',
        message: 'connection_id was replaced',
      });
    }
    if (this.isVisitClosed) {
      throw new ApiError({
        code: 'call_ended',
        message: 'appointment is closed',
      });
    }
    if (event === 'call:signal') {
      this.other?.deliver('call:signal', payload as Schemas['CallSignal']);
    } else if (event === 'call:update') {
      this.announce('present', (payload as Schemas['CallUpdate']).media_state);
    } else if (this.participant) {
      this.announce('left', this.participant.media_state);
    }
    return { other_participant: this.other?.participant };
  }) as CallSocket['emit'];

  private announce(
    presence: Participant['presence'],
    mediaState: Participant['media_state'],
  ): void {
    this.participant = {
      call_channel: CALL_CHANNEL,
      connection_id: this.connectionId,
      version: (this.participant?.version ?? 0) + 1,
      presence,
      media_state: mediaState,
    };
    this.other?.deliver('call:participant', this.participant);
  }

  private deliver<Event extends keyof ServerEvents>(
    event: Event,
    payload: ServerEvents[Event],
  ): void {
    void Promise.resolve().then(() => {
      if (this.isOnline.getValue()) {
        this.handlers
          .filter(entry => entry.event === event)
          .forEach(entry => entry.handler(payload));
      }
    });
  }
}
