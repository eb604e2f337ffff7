import { replaceEqualDeep } from '@tanstack/react-query';

import {
  createObservable,
  type MutableObservable,
} from '../../utils/observable';
import type { Camera } from './camera';
import { LocalCapture } from './localCapture';
import { MediaConnection } from './mediaConnection';
import type { OutgoingMedia } from './peerLink';
import { PeerLinkFactory } from './peerLinkFactory';
import { leaveChannel, SignalingChannel } from './signalingChannel';
import type {
  AudioSession,
  CallAccess,
  CallMediaState,
  CallOptions,
  CallSession,
  CallSettings,
  CallState,
  CallStatus,
  FinalCallStatus,
} from './types';
import type { WebRtc } from './webRtc';

const RECONNECT_TIMEOUT_MS = 60_000;

/** Bits per second. `reducedAudio` is still clear speech, and fits a 2G link with its headers. */
export const MAX_BITRATES = {
  audio: 24_000,
  reducedAudio: 14_000,
  video: 800_000,
};

interface SessionDevices {
  webRtc: WebRtc;
  camera: Camera;
  audioSession: AudioSession;
}

/** Every event calls `update`, which brings capture, signalling and media in line with the state. */
export class WebRtcCallSession implements CallSession {
  readonly state: MutableObservable<CallState>;

  private readonly capture: LocalCapture;
  private readonly isOfferer: boolean;
  private settings: CallSettings;
  private channel: SignalingChannel | null = null;
  private media: MediaConnection | null = null;
  private linkFactory: PeerLinkFactory | null = null;
  private finalStatus: FinalCallStatus | null = null;
  private joinError: unknown = null;
  private isInBackground = false;
  private hasEntered = false;
  private connectedAt: number | null = null;
  private reconnectDeadline: number | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly devices: SessionDevices,
    private readonly options: CallOptions,
  ) {
    this.isOfferer = options.role === 'doctor';
    this.settings = options.settings;
    this.capture = new LocalCapture(devices.webRtc, devices.camera, () =>
      this.update(),
    );
    this.state = createObservable(this.createState());
    this.join();
    this.update();
  }

  updateSettings(changes: Partial<CallSettings>): void {
    if (changes.isSpeakerOn !== undefined) {
      this.devices.audioSession.setSpeakerOn(changes.isSpeakerOn);
    }
    if (changes.isAudioOnly !== undefined) {
      this.media?.monitor.reset();
    }
    this.settings = { ...this.settings, ...changes };
    this.update();
  }

  setInBackground(isInBackground: boolean): void {
    this.isInBackground = isInBackground;
    this.update();
  }

  dismissAudioOnlySuggestion(): void {
    this.media?.monitor.dismissSuggestion();
    this.update();
  }

  hangUp(): void {
    this.finish('hungUp');
  }

  // Negotiation does not wait for the devices: each track is attached when it opens.
  private join(): void {
    this.options.requestAccess().then(
      access => this.enterChannel(access),
      (error: unknown) => {
        this.joinError = error;
        this.finish('joinFailed');
      },
    );
    // Android refuses a foreground service once the app is in the background, so this cannot wait.
    this.devices.audioSession.start(this.options.notice);
    this.devices.audioSession.setSpeakerOn(this.settings.isSpeakerOn);
    this.capture.openMicrophone().then(
      () => this.update(),
      () => this.finish('microphoneFailed'),
    );
  }

  private enterChannel(access: CallAccess): void {
    if (this.finalStatus) {
      leaveChannel(this.options.socket, access);
      return;
    }
    this.channel = new SignalingChannel(this.options.socket, access, {
      onChange: () => this.update(),
      onSignal: signal => this.media?.negotiator.handleSignal(signal),
      onReconnect: () => this.media?.restartIfStalled(),
      onRefusal: reason => this.finish(reason),
    });
    // The first update is sent before the connection is created, so that the two overlap.
    this.update();
    this.linkFactory = new PeerLinkFactory(this.devices.webRtc, {
      iceServers: access.ice_servers,
      isOfferer: this.isOfferer,
      isOtherSideWaiting: access.appointment.is_other_side_in_call,
    });
  }

  finish(status: FinalCallStatus): void {
    if (this.finalStatus) {
      return;
    }
    this.finalStatus = status;
    this.media?.close();
    this.media = null;
    this.capture.release();
    this.linkFactory?.close();
    this.channel?.close();
    this.devices.audioSession.stop();
    this.setReconnecting(false);
    this.publishState();
  }

  private update(): void {
    if (this.finalStatus) {
      return;
    }
    this.hasEntered ||= this.channel?.isOnline ?? false;
    this.updateMediaConnection();
    this.capture.setMuted(this.settings.isMuted);
    this.capture.setCameraFacing(
      this.isCameraNeeded() ? this.settings.cameraFacing : null,
    );
    this.channel?.setMediaState(this.getLocalMedia());
    this.media?.negotiator.updateOutgoingMedia();

    const status = this.getStatus();
    if (status === 'connected') {
      this.connectedAt ??= Date.now();
    }
    this.setReconnecting(status !== 'connected' && status !== 'waiting');
    this.publishState();
  }

  /** An unchanged state keeps its identity, so that no render delays the negotiation. */
  private publishState(): void {
    this.state.setValue(
      replaceEqualDeep(this.state.getValue(), this.createState()),
    );
  }

  // An absent participant has lost only the server, so media that once connected is kept.
  private updateMediaConnection(): void {
    const other = this.channel?.otherParticipant;
    const isKept =
      other?.connection_id === this.media?.remoteConnectionId &&
      (other?.presence === 'present' ||
        (other?.presence === 'absent' && this.media?.hasEverConnected));
    if (!isKept) {
      this.media?.close();
      this.media = null;
    }
    if (!this.media && this.linkFactory && other?.presence === 'present') {
      this.media = new MediaConnection({
        linkFactory: this.linkFactory,
        isOfferer: this.isOfferer,
        remoteConnectionId: other.connection_id,
        sendSignal: signal => this.channel?.sendSignal(signal),
        getOutgoingMedia: () => this.getOutgoingMedia(),
        getVideoActivity: () => ({
          hasLocalVideo: this.capture.videoTrack !== null,
          isRemoteVideoSuspended:
            this.getRemoteMedia()?.video_state === 'suspended',
        }),
        onChange: () => this.update(),
      });
    }
  }

  /** Retries do not move the deadline: only a working connection clears it. */
  private setReconnecting(isReconnecting: boolean): void {
    if (!isReconnecting) {
      clearTimeout(this.reconnectTimer);
      this.reconnectDeadline = null;
    } else if (this.reconnectDeadline === null) {
      this.reconnectDeadline = Date.now() + RECONNECT_TIMEOUT_MS;
      this.reconnectTimer = setTimeout(
        () => this.finish('dropped'),
        RECONNECT_TIMEOUT_MS,
      );
    }
  }

  private isAudioOnly(): boolean {
    return (
      this.settings.isAudioOnly || this.getRemoteMedia()?.is_audio_only === true
    );
  }

  private isCameraNeeded(): boolean {
    return (
      !this.settings.isCameraOff && !this.isAudioOnly() && !this.isInBackground
    );
  }

  private getOutgoingMedia(): OutgoingMedia {
    const isSuspended = this.media?.monitor.isVideoSuspended ?? false;
    return {
      audio: {
        track: this.capture.audioTrack,
        maxBitrate:
          isSuspended || this.isAudioOnly()
            ? MAX_BITRATES.reducedAudio
            : MAX_BITRATES.audio,
      },
      video: {
        // Video that stops for an outage resumes with a key frame, not behind stale packets.
        track:
          isSuspended || this.media?.isInterrupted
            ? null
            : this.capture.videoTrack,
        maxBitrate: MAX_BITRATES.video,
      },
    };
  }

  private getLocalMedia(): CallMediaState {
    return {
      is_muted: this.settings.isMuted,
      is_audio_only: this.settings.isAudioOnly,
      video_state: this.getVideoState(),
    };
  }

  private getVideoState(): CallMediaState['video_state'] {
    if (
      this.settings.isCameraOff ||
      this.isAudioOnly() ||
      this.capture.cameraState.status === 'failed'
    ) {
      return 'disabled';
    }
    if (this.isInBackground) {
      return 'paused';
    }
    return this.media?.monitor.isVideoSuspended ? 'suspended' : 'active';
  }

  private getRemoteMedia(): CallMediaState | null {
    return (this.media && this.channel?.otherParticipant?.media_state) ?? null;
  }

  private getStatus(): CallStatus {
    if (this.finalStatus) {
      return this.finalStatus;
    }
    if (this.media?.negotiator.isConnected) {
      return 'connected';
    }
    if (this.media) {
      return this.media.hasEverConnected ? 'reconnecting' : 'connecting';
    }
    if (this.channel?.isOnline) {
      return 'waiting';
    }
    return this.hasEntered ? 'reconnecting' : 'joining';
  }

  private createState(): CallState {
    const status = this.getStatus();
    const monitor = status === 'connected' ? this.media?.monitor : undefined;
    return {
      status,
      joinError: this.joinError,
      settings: this.settings,
      camera: this.capture.cameraState,
      localMedia: this.getLocalMedia(),
      remoteMedia: this.getRemoteMedia(),
      remoteStream: this.media?.negotiator.remoteStream ?? null,
      isAudioOnly: this.isAudioOnly(),
      hasOtherSideLeft: this.channel?.otherParticipant?.presence === 'left',
      quality: monitor?.rating ?? null,
      isAudioOnlySuggested:
        monitor?.isAudioOnlySuggested === true && !this.isAudioOnly(),
      connectedAt: this.connectedAt,
      reconnectDeadline: this.reconnectDeadline,
    };
  }
}
