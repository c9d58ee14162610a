import {launch, nativeError} from './nativeModules';

function start(modules) {
  return {
    native: launch({modules}),
    storage: require('../../src/native/storage').storage,
    tokenStore: require('../../src/native/tokenStore').tokenStore,
  };
}

describe('storage', () => {
  test('keeps, lists and removes values', async () => {
    const {storage} = start();
    await storage.setItem('region', '臺南市');
    expect(await storage.getItem('region')).toBe('臺南市');
    expect(await storage.getAllKeys()).toEqual(['region']);
    await storage.removeItem('region');
    expect(await storage.getItem('region')).toBeNull();
  });

  test('reports a full disk', async () => {
    const {native, storage} = start();
    native.RNAsyncStorage.setValues.mockRejectedValue(
      new Error('disk is full'),
    );
    await expect(storage.setItem('water', '250')).rejects.toThrow(
      'disk is full',
    );
  });
});

describe('the token', () => {
  const SESSION = {token: 'secret', userId: 'owner'};
  let native, tokenStore;

  beforeEach(async () => {
    ({native, tokenStore} = start());
    await tokenStore.write(SESSION);
  });

  test('is only in the keychain, out of backups and behind no prompt', async () => {
    expect(
      native.RNKeychainManager.setGenericPasswordForOptions,
    ).toHaveBeenCalledWith(
      expect.objectContaining({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      }),
      expect.any(String),
      'secret',
    );
    expect(native.RNAsyncStorage.setValues).not.toHaveBeenCalled();
  });

  test('survives a restart', async () => {
    const {RNKeychainManager} = native;
    const restarted = start({RNKeychainManager});
    expect(await restarted.tokenStore.read()).toEqual(SESSION);
  });

  test('is gone once cleared', async () => {
    await tokenStore.clear();
    expect(native.RNKeychainManager.entries.size).toBe(0);
    expect(await tokenStore.read()).toBeNull();
  });

  test('outlasts a failed read', async () => {
    native.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
      nativeError('E_STORAGE_ACCESS_ERROR'),
    );
    await expect(tokenStore.read()).rejects.toThrow('Native failure');
    expect(await tokenStore.read()).toEqual(SESSION);
  });

  test('is not taken as stored when the keychain declines', async () => {
    native.RNKeychainManager.setGenericPasswordForOptions.mockResolvedValue(
      false,
    );
    await expect(tokenStore.write(SESSION)).rejects.toThrow('did not store');
  });
});
