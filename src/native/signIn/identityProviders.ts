import {Platform} from 'react-native';
import type {IdentityProviders} from '../../shared/services/identity';
import type {PhoneSettings} from '../settings';
import {appleOnAndroid, appleOnIos} from './apple';
import {google} from './google';
import {line} from './line';

/** The providers whose settings are complete for this platform. */
export function identityProviders({
  LINE_CHANNEL_ID: channelId,
  GOOGLE_WEB_CLIENT_ID: webClientId,
  GOOGLE_IOS_CLIENT_ID: iosClientId,
  APPLE_SERVICES_ID: servicesId,
  APPLE_RETURN_URL: returnUrl,
}: PhoneSettings): IdentityProviders {
  const onIos = Platform.OS === 'ios';
  const providers: IdentityProviders = {};
  if (channelId) {
    providers.line = line(channelId);
  }
  if (webClientId && (iosClientId || !onIos)) {
    providers.google = google({webClientId, iosClientId});
  }
  if (onIos) {
    providers.apple = appleOnIos;
  } else if (servicesId && returnUrl) {
    providers.apple = appleOnAndroid(servicesId, returnUrl);
  }
  return providers;
}
