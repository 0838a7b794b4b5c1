import ImageCropPicker from 'react-native-image-crop-picker';
import { pickPhoto } from '../../src/Platform/photoPicker';

const failWith = (code) =>
  ImageCropPicker.openPicker.mockRejectedValueOnce(Object.assign(new Error('native'), { code }));

test('a chosen photo is cropped square and given in base64', async () => {
  ImageCropPicker.openPicker.mockResolvedValueOnce({ path: 'file:///photo.jpg', data: '/9j/' });
  expect(await pickPhoto()).toBe('/9j/');
  expect(ImageCropPicker.openPicker).toHaveBeenCalledWith(
    expect.objectContaining({ cropping: true, width: 512, height: 512, includeBase64: true }),
  );
});

test('closing the picker is no error', async () => {
  failWith('E_PICKER_CANCELLED');
  expect(await pickPhoto()).toBeNull();
});

test('a denied permission says how to allow it', async () => {
  failWith('E_NO_LIBRARY_PERMISSION');
  await expect(pickPhoto()).rejects.toThrow(/phone’s settings/);
});
