import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSignal} from '../services';
import type {Signal} from '../services/device';
import {createSignal} from '../services/signal';
import type {DeviceStorage} from '../services/storage';
import {useToast} from './toasts';

/** Wraps the storage so that no failed write, whoever made it, goes untold. */
export function watchWrites(storage: DeviceStorage) {
  const failedWrites = createSignal(0);
  const watched: DeviceStorage = {
    getItem: key => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: key => storage.removeItem(key),
    setItem: (key, value) =>
      storage.setItem(key, value).catch((error: unknown) => {
        failedWrites.set(failedWrites.get() + 1);
        throw error;
      }),
  };
  return {storage: watched, failedWrites};
}

export function StorageWarning({failedWrites}: {failedWrites: Signal<number>}) {
  const {t} = useTranslation();
  const toast = useToast();
  const count = useSignal(failedWrites);
  useEffect(() => {
    if (count > 0) {
      toast({text: t('common.storageFailed')});
    }
  }, [count, t, toast]);
  return null;
}
