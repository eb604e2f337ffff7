import type { Schemas } from '../api/types';

type Message = Schemas['Message'];

/** The loaded part of a thread. The functions below never copy a message, so rows can be memoized. */
export interface ThreadHistory {
  thread: Schemas['Thread'];
  /** Newest first, each sequence number once. */
  messages: Message[];
  /** No message is missing between the oldest loaded one and this number. Catch-up starts after it. */
  syncedSequenceNumber: number;
}

/** Starts a history from the newest page of a thread. */
export function createHistory(page: Schemas['MessageList']): ThreadHistory {
  return {
    thread: page.thread,
    messages: page.items,
    syncedSequenceNumber: page.thread.last_sequence_number,
  };
}

/** Adds `messages`, which may be in any order and may repeat loaded ones. */
export function addMessages(
  history: ThreadHistory,
  messages: Message[],
): ThreadHistory {
  const loadedNumbers = new Set(
    history.messages.map(message => message.sequence_number),
  );
  const newMessages = messages.filter(
    message => !loadedNumbers.has(message.sequence_number),
  );
  if (newMessages.length === 0) {
    return history;
  }
  newMessages.forEach(message => loadedNumbers.add(message.sequence_number));

  let { syncedSequenceNumber } = history;
  while (loadedNumbers.has(syncedSequenceNumber + 1)) {
    syncedSequenceNumber += 1;
  }
  return {
    thread: history.thread,
    messages: [...newMessages, ...history.messages].sort(
      (first, second) => second.sequence_number - first.sequence_number,
    ),
    syncedSequenceNumber,
  };
}

/** Adds the messages of `page` and takes its thread, except for a read position that is behind. */
export function addPage(
  history: ThreadHistory,
  page: Schemas['MessageList'],
): ThreadHistory {
  return advanceOtherReadPosition(
    addMessages({ ...history, thread: page.thread }, page.items),
    history.thread.other_read_sequence_number,
  );
}

export function advanceOtherReadPosition(
  history: ThreadHistory,
  sequenceNumber: number,
): ThreadHistory {
  if (sequenceNumber <= history.thread.other_read_sequence_number) {
    return history;
  }
  return {
    ...history,
    thread: { ...history.thread, other_read_sequence_number: sequenceNumber },
  };
}

export function keepNewestMessages(
  history: ThreadHistory,
  messageCount: number,
): ThreadHistory {
  return { ...history, messages: history.messages.slice(0, messageCount) };
}

/** Sequence numbers start at 1 and have no gaps, so the oldest loaded one gives the count. */
export function countOlderMessages(history: ThreadHistory): number {
  return (history.messages.at(-1)?.sequence_number ?? 1) - 1;
}

export function hasMissingMessages(history: ThreadHistory): boolean {
  return (
    (history.messages[0]?.sequence_number ?? 0) > history.syncedSequenceNumber
  );
}
