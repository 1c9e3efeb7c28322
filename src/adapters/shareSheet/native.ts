import Share from 'react-native-share';

import type {ShareSheet} from './types';

export const nativeShareSheet: ShareSheet = {
  shareText: async ({title, message}) => {
    await Share.open({title, subject: title, message, failOnCancel: false});
  },
};
