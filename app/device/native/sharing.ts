import Share from 'react-native-share';

import type { Sharing } from '../types';

export const sharing: Sharing = {
  // The recipient sees the name in `uri`; the library's `filename` applies to data URLs only.
  async shareFile({ uri, name, type }) {
    await Share.open({ url: uri, type, subject: name, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
