import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { nativePhotoPicker } from '@/utils/services/nativePhotoPicker';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);
const pickedResult = { canceled: false, assets: [{ uri: 'file:///a.jpg' }] };

beforeEach(() => jest.clearAllMocks());

test('does not launch the camera without its permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotoPicker.takePhoto()).toBe('denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('returns the URI of a camera photo', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(pickedResult);

  expect(await nativePhotoPicker.takePhoto()).toEqual(['file:///a.jpg']);
});

test('limits the library selection to maxCount', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(pickedResult);

  await nativePhotoPicker.pickPhotos(4);

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({
    allowsMultipleSelection: true,
    selectionLimit: 4,
  });
});

test('returns no URI after a cancel', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhotos(4)).toEqual([]);
});

test.each([
  [pickedResult, ['file:///a.jpg']],
  [{ code: 'ERR', message: 'Failed' }, []],
  [null, []],
])('converts the pending result %j to %j', async (pendingResult, expectedUris) => {
  picker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await nativePhotoPicker.getPendingUris()).toEqual(expectedUris);
});

test("opens the app's page in the system settings", async () => {
  await nativePhotoPicker.openPermissionSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
