import Share from 'react-native-share';

import {nativeShareSheet} from './native';

jest.mock('react-native-share', () => ({open: jest.fn()}));

it('shares the message without failing on cancel', async () => {
  await nativeShareSheet.shareText({title: 'Title', message: 'Message'});

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({message: 'Message', failOnCancel: false}),
  );
});
