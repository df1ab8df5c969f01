import { NativeModules } from 'react-native';

// The library looks its native half up as it loads.
const native = (NativeModules.RNViewShot = { captureRef: jest.fn() });
const VIEW_TAG = 7;

test('gives the bytes of a PNG, and leaves no file behind', async () => {
  const { capture } = await import('./capture');
  native.captureRef.mockResolvedValue('iVBORw0KGgo=');
  expect([...(await capture(VIEW_TAG as never))]).toEqual([137, 80, 78, 71, 13, 10, 26, 10]);
  expect(native.captureRef).toHaveBeenCalledWith(
    VIEW_TAG,
    expect.objectContaining({ format: 'png', result: 'base64' }),
  );

  native.captureRef.mockRejectedValue(new Error('The view cannot be captured.'));
  await expect(capture(VIEW_TAG as never)).rejects.toThrow('cannot be captured');
});
