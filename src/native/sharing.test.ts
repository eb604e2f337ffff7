import { Platform } from 'react-native';
import Share from 'react-native-share';

import { nativeSharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text without failing on a dismissed sheet', async () => {
  await nativeSharing.shareText('text');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'text',
    failOnCancel: false,
  });
});

test('encodes an Arabic JSON file as UTF-8', async () => {
  const content = '{"full_name":"منى"}';

  await nativeSharing.shareJsonFile({ baseName: 'export', content });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: `data:application/json;base64,${Buffer.from(content).toString('base64')}`,
    }),
  );
});

test.each([
  ['android', 'export'],
  ['ios', 'export.json'],
] as const)('passes %s the file name %s', async (platform, filename) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await nativeSharing.shareJsonFile({ baseName: 'export', content: '{}' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ filename }),
  );
});
