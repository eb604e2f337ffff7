import { PeerLink } from './peerLink';
import type { IceServer, WebRtc } from './webRtc';

interface PeerLinkFactoryOptions {
  iceServers: IceServer[];
  isOfferer: boolean;
  /** Whether the other side is already in the call, so that negotiation is about to start. */
  isOtherSideWaiting: boolean;
}

/**
 * Creates the peer links of one call. The first is created in advance, so that its DTLS key and the
 * offerer's first offer are ready when negotiation starts. Candidates go stale in a waiting room,
 * so they are gathered in advance only if `isOtherSideWaiting`.
 */
export class PeerLinkFactory {
  private unusedLink: PeerLink | null;

  constructor(
    private readonly webRtc: WebRtc,
    private readonly options: PeerLinkFactoryOptions,
  ) {
    this.unusedLink = this.buildLink(options.isOtherSideWaiting ? 1 : 0);
  }

  /** The caller closes the returned link. */
  createLink(): PeerLink {
    const link = this.unusedLink ?? this.buildLink(0);
    this.unusedLink = null;
    return link;
  }

  close(): void {
    this.unusedLink?.close();
  }

  private buildLink(iceCandidatePoolSize: number): PeerLink {
    const link = new PeerLink(
      this.webRtc.createPeerConnection({
        iceServers: this.options.iceServers,
        bundlePolicy: 'max-bundle',
        iceCandidatePoolSize,
      }),
    );
    if (this.options.isOfferer) {
      link.prepareFirstOffer();
    }
    return link;
  }
}
