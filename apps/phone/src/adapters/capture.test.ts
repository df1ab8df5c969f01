import { NativeModules } from 'react-native';
import { capture } from './capture';

const { captureRef } = NativeModules.RNViewShot;
const VIEW_TAG = 7 as never;

test('gives the bytes of a PNG, and leaves no file behind', async () => {
  captureRef.mockResolvedValue('iVBORw0KGgo=');
  expect([...(await capture(VIEW_TAG))]).toEqual([137, 80, 78, 71, 13, 10, 26, 10]);
  expect(captureRef).toHaveBeenCalledWith(
    VIEW_TAG,
    expect.objectContaining({ format: 'png', result: 'base64' }),
  );

  captureRef.mockRejectedValue(new Error('The view cannot be captured.'));
  await expect(capture(VIEW_TAG)).rejects.toThrow('cannot be captured');
});
