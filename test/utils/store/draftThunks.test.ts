import { addPhoto, removePhoto } from '@/utils/recipes/editDraft';
import { createBlankDraft, createDraftFromRecipe } from '@/utils/recipes/recipeDraft';
import {
  createDuplicateDraft,
  discardDraft,
  findUnsavedDraft,
  saveRecipe,
  writeDraft,
} from '@/utils/store/draftThunks';
import { selectRecipe } from '@/utils/store/journalSlice';

import { buildPhoto, buildRecipe } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';

const storedRecipe = buildRecipe({ photos: [buildPhoto('old.jpg')] });

/** Returns a store with an autosaved draft that replaces old.jpg with new.jpg. */
async function createStoreWithDraft() {
  const store = await createTestStore([storedRecipe]);
  const newPhoto = await store.photoStore.importPhoto('file:///source.jpg', 'new.jpg');
  const draft = addPhoto(removePhoto(createDraftFromRecipe(storedRecipe), 'old.jpg'), newPhoto);
  await store.dispatch(writeDraft(draft));
  store.storage.writtenKeys.length = 0;
  return { ...store, draft };
}

describe('saveRecipe', () => {
  test('writes only the record of that recipe', async () => {
    const { dispatch, draft, storage } = await createStoreWithDraft();

    await dispatch(saveRecipe(draft));

    expect(storage.writtenKeys).toEqual(['recipe:tank']);
  });

  test('deletes the file of a removed photo', async () => {
    const { dispatch, draft, photoStore } = await createStoreWithDraft();

    await dispatch(saveRecipe(draft));

    expect([...photoStore.files.keys()]).toEqual(['new.jpg']);
  });

  test('keeps the stored version and every file when the record write is rejected', async () => {
    const { dispatch, draft, photoStore, repositories, storage } = await createStoreWithDraft();
    storage.rejectWrites('recipe:');

    await expect(dispatch(saveRecipe(draft))).rejects.toThrow('rejected operation "write"');

    expect(await repositories.recipes.load('tank')).toEqual(storedRecipe);
    expect([...photoStore.files.keys()]).toEqual(['old.jpg', 'new.jpg']);
  });

  test('does not list the recipe when the record write is rejected', async () => {
    const { dispatch, draft, getState, storage } = await createStoreWithDraft();
    storage.rejectWrites('recipe:');

    await expect(dispatch(saveRecipe(draft))).rejects.toThrow();

    expect(selectRecipe(getState(), 'tank')).toBeUndefined();
  });

  test('keeps the stored draft when the record write is rejected', async () => {
    const { dispatch, draft, repositories, storage } = await createStoreWithDraft();
    storage.rejectWrites('recipe:');

    await expect(dispatch(saveRecipe(draft))).rejects.toThrow();

    expect(await repositories.drafts.load('tank')).toEqual(draft);
  });

  test('succeeds when an obsolete file cannot be deleted', async () => {
    const { dispatch, draft, photoStore, repositories } = await createStoreWithDraft();
    photoStore.rejectsDeletions = true;

    await dispatch(saveRecipe(draft));

    expect(await repositories.recipes.load('tank')).toMatchObject({
      photos: [{ fileName: 'new.jpg' }],
    });
  });

  test('increases updatedAt after the clock was set back', async () => {
    const { dispatch, draft, repositories } = await createStoreWithDraft();
    jest.setSystemTime(0);

    await dispatch(saveRecipe(draft));

    expect(await repositories.recipes.load('tank')).toMatchObject({
      updatedAt: storedRecipe.updatedAt + 1,
    });
  });
});

describe('discardDraft', () => {
  test('deletes only the files that the draft added', async () => {
    const { dispatch, draft, photoStore } = await createStoreWithDraft();

    await dispatch(discardDraft(draft));

    expect([...photoStore.files.keys()]).toEqual(['old.jpg']);
  });
});

describe('findUnsavedDraft', () => {
  test('returns an autosaved draft', async () => {
    const { dispatch, draft } = await createStoreWithDraft();

    expect(await dispatch(findUnsavedDraft())).toEqual(draft);
  });

  test('returns the draft of a corrupt recipe', async () => {
    const { dispatch, draft, storage } = await createStoreWithDraft();
    storage.values.set('recipe:tank', '{');

    expect(await dispatch(findUnsavedDraft())).toEqual(draft);
  });

  test('continues past the draft of a recipe whose read is rejected', async () => {
    const { dispatch, storage } = await createStoreWithDraft();
    const otherDraft = createBlankDraft();
    await dispatch(writeDraft(otherDraft));
    storage.rejectReads('recipe:tank');

    expect(await dispatch(findUnsavedDraft())).toEqual(otherDraft);
  });

  test('skips a draft that was saved but could not be removed', async () => {
    const { dispatch, draft, storage } = await createStoreWithDraft();
    storage.rejectRemovals();
    await dispatch(saveRecipe(draft));
    storage.clearRejections();

    expect(await dispatch(findUnsavedDraft())).toBeUndefined();
  });
});

describe('createDuplicateDraft', () => {
  test('gives the copy its own photo files', async () => {
    const { dispatch, photoStore } = await createTestStore([storedRecipe]);

    const { photos } = await dispatch(createDuplicateDraft(storedRecipe));
    await photoStore.deleteFile('old.jpg');

    expect([...(await photoStore.readBytes(photos[0].fileName))]).toEqual([1, 2, 3]);
  });

  test('leaves no copied file behind when the storage fills up', async () => {
    const recipe = buildRecipe({ photos: [buildPhoto('a.jpg'), buildPhoto('b.jpg')] });
    const { dispatch, photoStore } = await createTestStore([recipe]);
    photoStore.maxFileCount = 3;

    await expect(dispatch(createDuplicateDraft(recipe))).rejects.toThrow('maxFileCount');

    expect([...photoStore.files.keys()]).toEqual(['a.jpg', 'b.jpg']);
  });
});
