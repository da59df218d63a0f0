import { createRepositories } from '@/utils/storage/createRepositories';
import { createAppStore } from '@/utils/store/createAppStore';

import { buildServicesWithRecipes } from './builders';

jest.useFakeTimers();

/** Returns the real store over fake services that hold `recipes`. */
export async function createTestStore(recipes = []) {
  const services = await buildServicesWithRecipes(recipes);
  const { store, loadResult } = createAppStore(services);
  await loadResult;
  return { ...services, ...store, repositories: createRepositories(services.storage) };
}
