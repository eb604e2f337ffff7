import { isApiError } from '../api/apiError';
import type { Schemas } from '../api/types';
import type { SocketService } from '../socket/socketService';
import type { Signal } from './negotiator';
import type { CallAccess, CallMediaState } from './types';

/** The server counts a participant as absent after three missed heartbeats. */
export const HEARTBEAT_INTERVAL_MS = 10_000;
const UPDATE_RETRY_DELAY_MS = 2_000;
const MAX_EARLY_SIGNAL_COUNT = 64;

export type CallSocket = Pick<
  SocketService,
  'on' | 'emit' | 'subscribeToStatus'
>;
export type Participant = Schemas['CallParticipant'];

interface SignalingListener {
  /** Called when `isOnline` or `otherParticipant` changes. */
  onChange(): void;
  onSignal(signal: Signal): void;
  onReconnect(): void;
  onRefusal(reason: 'replaced' | 'visitClosed'): void;
}

/** If the event is lost, the presence expires on the server. */
export function leaveChannel(
  socket: CallSocket,
  { call_channel, connection_id }: Schemas['CallConnection'],
): void {
  socket.emit('call:leave', { call_channel, connection_id }).catch(() => {});
}

/** This device's presence in a call channel, and its exchange of signals with the other side. */
export class SignalingChannel {
  /** Whether the server acknowledged the latest update. */
  isOnline = false;
  otherParticipant: Participant | null = null;

  private readonly connection: Schemas['CallConnection'];
  private readonly subscriptions: (() => void)[];
  private mediaState: CallMediaState | null = null;
  private earlySignals: Schemas['CallSignal'][] = [];
  private updateTimer: ReturnType<typeof setTimeout> | undefined;
  private updateCount = 0;
  private isClosed = false;

  constructor(
    private readonly socket: CallSocket,
    access: CallAccess,
    private readonly listener: SignalingListener,
  ) {
    this.connection = {
      call_channel: access.call_channel,
      connection_id: access.connection_id,
    };
    this.subscriptions = [
      socket.on('call:participant', participant =>
        this.handleParticipant(participant),
      ),
      socket.on('call:signal', signal => this.handleSignal(signal)),
      socket.on('call:replaced', replaced => {
        if (replaced.connection_id === access.connection_id) {
          listener.onRefusal('replaced');
        }
      }),
      socket.subscribeToStatus(isReady => this.handleSocketStatus(isReady)),
    ];
  }

  /** Announces `mediaState` if it changed. The first call enters the channel. */
  setMediaState(mediaState: CallMediaState): void {
    if (JSON.stringify(mediaState) !== JSON.stringify(this.mediaState)) {
      this.mediaState = mediaState;
      void this.sendUpdate();
    }
  }

  sendSignal(signal: Signal): void {
    if (this.isClosed || !this.otherParticipant) {
      return;
    }
    this.socket
      .emit('call:signal', {
        ...signal,
        ...this.connection,
        recipient_connection_id: this.otherParticipant.connection_id,
      })
      // The negotiator sends again what stays unanswered.
      .catch(() => {});
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.updateTimer);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    leaveChannel(this.socket, this.connection);
  }

  private async sendUpdate(): Promise<void> {
    if (this.isClosed || !this.mediaState) {
      return;
    }
    clearTimeout(this.updateTimer);
    const updateNumber = ++this.updateCount;
    const isLatest = (): boolean =>
      !this.isClosed && updateNumber === this.updateCount;
    try {
      const { other_participant: participant } = await this.socket.emit(
        'call:update',
        { ...this.connection, media_state: this.mediaState },
      );
      if (isLatest()) {
        this.scheduleUpdate(HEARTBEAT_INTERVAL_MS);
        this.isOnline = true;
        if (participant) {
          this.handleParticipant(participant);
        }
        this.listener.onChange();
      }
    } catch (error) {
      if (isLatest()) {
        this.handleUpdateError(error);
      }
    }
  }

  private scheduleUpdate(delayMs: number): void {
    this.updateTimer = setTimeout(() => void this.sendUpdate(), delayMs);
  }

  private handleUpdateError(error: unknown): void {
    if (isApiError(error, 'call_replaced')) {
      this.listener.onRefusal('replaced');
    } else if (isApiError(error, 'call_ended')) {
      this.listener.onRefusal('visitClosed');
    } else {
      this.scheduleUpdate(UPDATE_RETRY_DELAY_MS);
      this.isOnline = false;
      this.listener.onChange();
    }
  }

  private handleSocketStatus(isReady: boolean): void {
    if (isReady) {
      void this.sendUpdate();
      this.listener.onReconnect();
    } else {
      this.isOnline = false;
      this.listener.onChange();
    }
  }

  private handleParticipant(participant: Participant): void {
    const isStale = participant.version < (this.otherParticipant?.version ?? 0);
    if (participant.call_channel !== this.connection.call_channel || isStale) {
      return;
    }
    this.otherParticipant = participant;
    this.listener.onChange();
    this.earlySignals.splice(0).forEach(signal => this.handleSignal(signal));
  }

  private handleSignal(signal: Schemas['CallSignal']): void {
    if (signal.recipient_connection_id !== this.connection.connection_id) {
      return;
    }
    if (signal.connection_id === this.otherParticipant?.connection_id) {
      this.listener.onSignal(signal);
    } else {
      // A signal can overtake the event that announces its sender.
      this.earlySignals = [...this.earlySignals, signal].slice(
        -MAX_EARLY_SIGNAL_COUNT,
      );
    }
  }
}
