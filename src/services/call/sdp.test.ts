import { tuneRemoteSdp } from './sdp';

test('requests 40 ms Opus packets', () => {
  expect(
    tuneRemoteSdp(
      'a=rtpmap:111 opus/48000/2\r\na=rtcp-fb:111 transport-cc\r\n',
    ),
  ).toBe(
    'a=rtpmap:111 opus/48000/2\r\na=ptime:40\r\na=rtcp-fb:111 transport-cc\r\n',
  );
});

test('puts tracks without a stream into one stream', () => {
  expect(tuneRemoteSdp('a=msid:- audio\r\na=ssrc:1 msid:- video\r\n')).toBe(
    'a=msid:remote audio\r\na=ssrc:1 msid:remote video\r\n',
  );
});
