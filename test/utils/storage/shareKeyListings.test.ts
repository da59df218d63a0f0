import { shareKeyListings } from '@/utils/storage/shareKeyListings';

import { FakeServices } from '../../../dev/fakes/FakeServices';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { renderApp } from '../../support/renderApp';

test('a launch lists the storage keys once', async () => {
  const services = new FakeServices();
  const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

  await renderApp(services);

  expect(getAllKeys).toHaveBeenCalledTimes(1);
});

test('a listing includes a key written while an earlier listing is pending', async () => {
  const fakeStorage = new FakeStorage();
  jest.spyOn(fakeStorage, 'getAllKeys').mockReturnValueOnce(new Promise(() => {}));
  const storage = shareKeyListings(fakeStorage);
  void storage.getAllKeys();

  await storage.setItem('recipe:tank', '{}');

  expect(await storage.getAllKeys()).toEqual(['recipe:tank']);
});
