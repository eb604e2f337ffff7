import { isolateLeftToRight } from '../../utils/text';

/** Starts with a plus sign or a zero, and has 9 digits or more, Latin or Arabic, in groups or not. */
const PHONE_NUMBER = /(?<![\d٠-٩])[+0٠][\d٠-٩](?:[ -]?[\d٠-٩]){7,}/g;

/** For display only. Right-to-left layout would otherwise reverse the groups of a phone number. */
export function isolatePhoneNumbers(body: string): string {
  return body.replace(PHONE_NUMBER, isolateLeftToRight);
}
