import type { Schemas } from '../api/types';
import {
  addMessages,
  addPage,
  advanceOtherReadPosition,
  countOlderMessages,
  createHistory,
  hasMissingMessages,
  keepNewestMessages,
  type ThreadHistory,
} from './threadHistory';

function buildMessages(...sequenceNumbers: number[]): Schemas['Message'][] {
  return sequenceNumbers.map(sequenceNumber => ({
    id: `message-${sequenceNumber}`,
    thread_id: 'thread',
    sequence_number: sequenceNumber,
    sender_id: 'sender',
    client_message_id: `client-${sequenceNumber}`,
    body: '',
    sent_at: '2027-03-07T09:00:00+02:00',
  }));
}

function buildPage(...sequenceNumbers: number[]): Schemas['MessageList'] {
  const thread = {
    last_sequence_number: Math.max(0, ...sequenceNumbers),
    other_read_sequence_number: 0,
  };
  return {
    items: buildMessages(...sequenceNumbers),
    next_cursor: null,
    thread: thread as Schemas['Thread'],
  };
}

function listSequenceNumbers(history: ThreadHistory): number[] {
  return history.messages.map(message => message.sequence_number);
}

test('a message after a gap leaves the catch-up position at the gap', () => {
  const history = addMessages(
    createHistory(buildPage(5, 4, 3, 2, 1)),
    buildMessages(8),
  );

  expect(history.syncedSequenceNumber).toBe(5);
  expect(hasMissingMessages(history)).toBe(true);
});

test('a catch-up page that repeats a live message yields each message once, in order', () => {
  const live = addMessages(
    createHistory(buildPage(5, 4, 3, 2, 1)),
    buildMessages(8),
  );

  const history = addPage(live, buildPage(6, 7, 8));

  expect(listSequenceNumbers(history)).toEqual([8, 7, 6, 5, 4, 3, 2, 1]);
  expect(hasMissingMessages(history)).toBe(false);
});

test('a repeated message leaves the history unchanged', () => {
  const history = createHistory(buildPage(2, 1));

  expect(addMessages(history, buildMessages(2))).toBe(history);
});

test('a late page does not move the read position back', () => {
  const history = advanceOtherReadPosition(createHistory(buildPage(2, 1)), 2);

  expect(
    addPage(history, buildPage(2, 1)).thread.other_read_sequence_number,
  ).toBe(2);
});

test('trimmed messages count as older messages', () => {
  const history = keepNewestMessages(
    createHistory(buildPage(5, 4, 3, 2, 1)),
    2,
  );

  expect(countOlderMessages(history)).toBe(3);
});

test('an empty thread has no older messages', () => {
  expect(countOlderMessages(createHistory(buildPage()))).toBe(0);
});
