import { utf8ToBytes } from '@noble/ciphers/utils.js';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { SharingService } from '../services/device/sharing';
import { encodeBase64 } from '../utils/base64';

const JSON_CONTENT_TYPE = 'application/json';

export const nativeSharing: SharingService = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareJsonFile({ baseName, content }) {
    await Share.open({
      url: `data:${JSON_CONTENT_TYPE};base64,${encodeBase64(utf8ToBytes(content))}`,
      type: JSON_CONTENT_TYPE,
      // Android appends the extension of `type`; iOS uses the name as given.
      filename: Platform.OS === 'ios' ? `${baseName}.json` : baseName,
      // Keeps the temporary file out of Android's external storage.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
