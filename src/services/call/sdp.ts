const AUDIO_PACKET_DURATION_MS = 40;

/**
 * Adjusts a remote description in two ways that react-native-webrtc has no API for:
 *
 * - Audio is sent in 40 ms packets instead of 20 ms, which halves the 24 kbit/s of headers.
 * - Tracks without a stream (`msid:-`) are put into one stream, which enables lip sync.
 */
export function tuneRemoteSdp(sdp: string): string {
  return sdp
    .replace(
      /^a=rtpmap:\d+ opus\/.*$/im,
      `$&\r\na=ptime:${AUDIO_PACKET_DURATION_MS}`,
    )
    .replace(/\bmsid:-(?=\s)/g, 'msid:remote');
}
