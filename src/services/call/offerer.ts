import { Negotiator, type Signal, SIGNAL_TIMEOUT_MS } from './negotiator';

/** The doctor's side, which makes every offer. */
export class Offerer extends Negotiator {
  /** True from when the link connects until a restart of it is answered. */
  private canRestartIce = false;

  start(): void {
    this.restart();
  }

  /** Restarts ICE, or builds a new connection if the last negotiation never connected. */
  restart(): void {
    const supersededOfferNumber = this.offerNumber;
    this.enqueue(async () => {
      if (this.offerNumber === supersededOfferNumber) {
        await this.sendOffer();
      }
    });
  }

  protected async processSignal(signal: Signal): Promise<void> {
    const isCurrent = signal.offer_number === this.offerNumber;
    if (signal.type === 'restart_request') {
      if (isCurrent) {
        await this.sendOffer();
      } else {
        this.resendSignals();
      }
    } else if (signal.type === 'answer' && isCurrent && !this.isNegotiated) {
      await this.link?.acceptAnswer(signal.sdp ?? '');
      this.canRestartIce = false;
      this.completeNegotiation();
    }
  }

  protected handleTimeout(): void {
    if (this.isNegotiated) {
      this.restart();
    } else {
      this.resendSignals();
      this.startRetryTimer(SIGNAL_TIMEOUT_MS);
    }
  }

  protected override handleConnectedChange(isConnected: boolean): void {
    this.canRestartIce ||= this.isConnected;
    super.handleConnectedChange(isConnected);
  }

  private async sendOffer(): Promise<void> {
    const link =
      this.link && (this.isConnected || this.canRestartIce)
        ? this.link
        : this.replaceLink(this.generation + 1);
    this.beginNegotiation(this.offerNumber + 1);
    await link.makeOffer();
  }
}
