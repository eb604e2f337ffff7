import { Negotiator, type Signal, SIGNAL_TIMEOUT_MS } from './negotiator';

/** The patient's side, which answers offers and asks for a new one when it needs it. */
export class Answerer extends Negotiator {
  restart(): void {
    this.sendSignal({ type: 'restart_request' });
    this.startRetryTimer(SIGNAL_TIMEOUT_MS);
  }

  /** The first offer comes unasked, so the answerer only waits for it. */
  start(): void {
    this.startRetryTimer(SIGNAL_TIMEOUT_MS);
  }

  protected async processSignal(signal: Signal): Promise<void> {
    if (signal.type !== 'offer' || signal.offer_number < this.offerNumber) {
      return;
    }
    if (signal.offer_number === this.offerNumber) {
      this.resendSignals();
      return;
    }
    const link =
      this.link && signal.generation === this.generation
        ? this.link
        : this.replaceLink(signal.generation);
    this.beginNegotiation(signal.offer_number);
    await link.answerOffer(signal.sdp ?? '');
    this.completeNegotiation();
  }

  protected handleTimeout(): void {
    this.restart();
  }
}
