import { createPersistentStore } from './persistentStore';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';

const FORMAT = {
  storageKey: 'counts',
  migrations: [],
  isValidRecord: (_id, record) => typeof record === 'number',
  defaultRecords: {},
};

function encodeEnvelope(records, version = 1) {
  return JSON.stringify({ version, records });
}

function createStore(storedText, format = FORMAT) {
  const storage = createFakeStorage(storedText === undefined ? {} : { counts: storedText });
  return { storage, getState: createPersistentStore(storage, format).getState };
}

async function loadStore(storedText, format = FORMAT) {
  const store = createStore(storedText, format);
  await store.getState().synchronize();
  return store;
}

test('loading an empty storage writes nothing', async () => {
  const { storage } = await loadStore();

  expect(storage.items).toEqual({});
});

test('saves records with their version', async () => {
  const { storage, getState } = await loadStore();

  await getState().updateRecords({ first: 1 });

  expect(storage.items.counts).toBe('{"version":1,"records":{"first":1}}');
});

test('an undefined value deletes the record', async () => {
  const { storage, getState } = await loadStore(encodeEnvelope({ first: 1, second: 2 }));

  await getState().updateRecords({ first: undefined });

  expect(storage.items.counts).toBe(encodeEnvelope({ second: 2 }));
});

test('a change made before the first read keeps the stored records', async () => {
  const { storage, getState } = createStore(encodeEnvelope({ first: 1 }));

  await getState().updateRecords({ second: 2 });

  expect(storage.items.counts).toBe(encodeEnvelope({ first: 1, second: 2 }));
});

test('a change made during a save is saved too', async () => {
  const { storage, getState } = await loadStore();
  const { setItem } = storage;
  let secondSave;
  storage.setItem = (key, value) => {
    secondSave ??= getState().updateRecords({ second: 2 });
    return setItem(key, value);
  };

  await getState().updateRecords({ first: 1 });
  await secondSave;

  expect(storage.items.counts).toBe(encodeEnvelope({ first: 1, second: 2 }));
});

describe('a failed read', () => {
  async function updateStoreAfterFailedRead() {
    const store = createStore(encodeEnvelope({ first: 1 }));
    store.storage.failsReads = true;
    await store.getState().updateRecords({ second: 2 });
    return store;
  }

  test('is reported', async () => {
    expect((await updateStoreAfterFailedRead()).getState().problem).toBe('read-failed');
  });

  test('blocks writes', async () => {
    expect((await updateStoreAfterFailedRead()).storage.items.counts).toBe(
      encodeEnvelope({ first: 1 }),
    );
  });

  test('merges the unsaved change on retry', async () => {
    const { storage, getState } = await updateStoreAfterFailedRead();
    storage.failsReads = false;

    await getState().synchronize();

    expect(storage.items.counts).toBe(encodeEnvelope({ first: 1, second: 2 }));
  });
});

describe('a failed save', () => {
  async function updateStoreWithFailedSave() {
    const store = await loadStore();
    store.storage.failsWrites = true;
    await store.getState().updateRecords({ first: 1 });
    return store;
  }

  test('is reported and keeps the change in memory', async () => {
    expect((await updateStoreWithFailedSave()).getState()).toMatchObject({
      problem: 'save-failed',
      records: { first: 1 },
    });
  });

  test('succeeds on retry', async () => {
    const { storage, getState } = await updateStoreWithFailedSave();
    storage.failsWrites = false;

    await getState().synchronize();

    expect(storage.items.counts).toBe(encodeEnvelope({ first: 1 }));
  });
});

describe('damaged data', () => {
  test.each([
    '{"version":1,"rec',
    '',
    'null',
    '[]',
    '{"version":0,"records":{}}',
    '{"version":1,"records":[1]}',
  ])('the text %j is copied to a separate key', async (text) => {
    const { storage } = await loadStore(text);

    expect(storage.items['counts.unreadable.1']).toBe(text);
  });

  test('one invalid record leaves the valid ones', async () => {
    const { getState } = await loadStore(encodeEnvelope({ first: 1, second: 'two' }));

    expect(getState().records).toEqual({ first: 1 });
  });

  test('stays reported after a later save', async () => {
    const { getState } = await loadStore('{');

    await getState().updateRecords({ first: 1 });

    expect(getState().problem).toBe('damaged');
  });

  test('is replaced by the valid records once acknowledged', async () => {
    const { storage, getState } = await loadStore(encodeEnvelope({ first: 1, second: 'two' }));

    await getState().acknowledgeDamage();

    expect(storage.items.counts).toBe(encodeEnvelope({ first: 1 }));
  });

  test('is copied once across launches', async () => {
    const { storage } = await loadStore('{');

    await createPersistentStore(storage, FORMAT).getState().synchronize();

    expect(Object.keys(storage.items)).toEqual(['counts', 'counts.unreadable.1']);
  });

  test('never overwrites an earlier copy', async () => {
    const { storage, getState } = createStore('{');
    storage.items['counts.unreadable.1'] = 'earlier';

    await getState().synchronize();

    expect(storage.items).toMatchObject({
      'counts.unreadable.1': 'earlier',
      'counts.unreadable.2': '{',
    });
  });

  test('is not overwritten while the copy cannot be saved', async () => {
    const { storage, getState } = createStore('{');
    const { setItem } = storage;
    storage.setItem = (key, value) =>
      key === 'counts' ? setItem(key, value) : Promise.reject(new Error('Disk full'));

    await getState().updateRecords({ first: 1 });

    expect(storage.items).toEqual({ counts: '{' });
  });
});

describe('versions', () => {
  const VERSION_3_FORMAT = {
    ...FORMAT,
    migrations: [({ first }) => ({ first: first + 1 }), ({ first }) => ({ first: first * 10 })],
  };

  test.each([
    [1, 20],
    [2, 10],
    [3, 1],
  ])('version %i runs only the later migrations', async (version, expectedValue) => {
    const { getState } = await loadStore(encodeEnvelope({ first: 1 }, version), VERSION_3_FORMAT);

    expect(getState().records).toEqual({ first: expectedValue });
  });

  test('data whose migration throws is copied to a separate key', async () => {
    const throwError = () => {
      throw new Error('Migration failed');
    };

    const { storage } = await loadStore(encodeEnvelope({ first: 1 }), {
      ...FORMAT,
      migrations: [throwError],
    });

    expect(storage.items['counts.unreadable.1']).toBe(encodeEnvelope({ first: 1 }));
  });

  test('data from a newer version is never overwritten', async () => {
    const { storage, getState } = await loadStore(encodeEnvelope({ first: 1 }, 2));

    await getState().updateRecords({ second: 2 });

    expect(storage.items).toEqual({ counts: encodeEnvelope({ first: 1 }, 2) });
  });
});
