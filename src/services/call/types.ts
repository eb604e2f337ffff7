import type { ComponentType } from 'react';

import type { Observable } from '../../utils/observable';
import type { Schemas } from '../api/types';
import type { CallSocket } from './signalingChannel';
import type { MediaStream } from './webRtc';

export type CameraFacing = 'front' | 'back';
export type QualityRating = 'good' | 'fair' | 'poor';
export type CallMediaState = Schemas['CallMediaState'];

export type CameraState =
  | { status: 'closed' | 'failed' }
  | { status: 'open'; stream: MediaStream; facing: CameraFacing };

type ActiveCallStatus =
  'joining' | 'waiting' | 'connecting' | 'connected' | 'reconnecting';

const FINAL_STATUSES = [
  'hungUp',
  'dropped',
  'replaced',
  'superseded',
  'visitClosed',
  'joinFailed',
  'microphoneFailed',
] as const;

/** A session with one of these statuses has released the device and never changes again. */
export type FinalCallStatus = (typeof FINAL_STATUSES)[number];

export type CallStatus = ActiveCallStatus | FinalCallStatus;

export function isFinalStatus(status: CallStatus): status is FinalCallStatus {
  return FINAL_STATUSES.some(finalStatus => finalStatus === status);
}

/** What the user has chosen on this device. */
export interface CallSettings {
  isMuted: boolean;
  isCameraOff: boolean;
  isAudioOnly: boolean;
  isSpeakerOn: boolean;
  cameraFacing: CameraFacing;
}

export interface CallState {
  status: CallStatus;
  /** Why the join request failed, when `status` is `joinFailed`. */
  joinError: unknown;
  settings: CallSettings;
  camera: CameraState;
  localMedia: CallMediaState;
  /** Null while the other side is not in the call. */
  remoteMedia: CallMediaState | null;
  remoteStream: MediaStream | null;
  /** Whether either side has switched the call to audio only. */
  isAudioOnly: boolean;
  hasOtherSideLeft: boolean;
  /** Null until the first measurement, and while media is not connected. */
  quality: QualityRating | null;
  isAudioOnlySuggested: boolean;
  /** When media first connected, in epoch milliseconds of the device's clock. */
  connectedAt: number | null;
  /** When the session gives up connecting, on the same clock. */
  reconnectDeadline: number | null;
}

/** The text of the notification that Android shows for the length of a call. */
export interface OngoingCallNotice {
  channelName: string;
  title: string;
  body: string;
}

export interface CallOptions {
  role: 'patient' | 'doctor';
  settings: CallSettings;
  socket: CallSocket;
  notice: OngoingCallNotice;
  requestAccess(): Promise<CallAccess>;
}

export type CallAccess = Pick<
  Schemas['CallAccess'],
  'call_channel' | 'connection_id' | 'ice_servers'
> & { appointment: Pick<Schemas['Appointment'], 'is_other_side_in_call'> };

/** One entry into a call. Rejoining starts a new session. */
export interface CallSession {
  readonly state: Observable<CallState>;
  updateSettings(changes: Partial<CallSettings>): void;
  /** The camera is paused in the background, and audio continues. */
  setInBackground(isInBackground: boolean): void;
  dismissAudioOnlySuggestion(): void;
  hangUp(): void;
}

export interface VideoViewProps {
  stream: MediaStream;
  isMirrored?: boolean;
  /** Set for a view that is drawn over another video view. */
  isOverlay?: boolean;
}

export interface CallService {
  /** Fills its parent with the video of `stream`. */
  VideoView: ComponentType<VideoViewProps>;
  /** Opens the camera and reports its state. Returns the function that releases it. */
  openCamera(
    facing: CameraFacing,
    listener: (state: CameraState) => void,
  ): () => void;
  /** Asks for access to Bluetooth headsets where the system requires it. Calls work without it. */
  requestHeadsetAccess(): Promise<void>;
  /** Ends any call that is running, so that one patient never hears another's visit. */
  startCall(options: CallOptions): CallSession;
}

/** The operating system's part of a call: audio routing, wake lock and background execution. */
export interface AudioSession {
  requestHeadsetAccess(): Promise<void>;
  start(notice: OngoingCallNotice): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  stop(): void;
}
