import {Platform} from 'react-native';

/** Animations run off the JavaScript thread wherever there is another. */
export const NATIVE_DRIVER = {useNativeDriver: Platform.OS !== 'web'};
