import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {DeviceStorage} from '../shared/services/storage';

export const storage: DeviceStorage = createAsyncStorage('zhenhao');
