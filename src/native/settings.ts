/** What .env.phone may hold. Each is built into the app, for anyone to read. */
export const PHONE_SETTINGS = [
  'API_URL',
  'LINE_CHANNEL_ID',
  'GOOGLE_WEB_CLIENT_ID',
  'GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_IOS_URL_SCHEME',
  'APPLE_SERVICES_ID',
  'APPLE_RETURN_URL',
] as const;

export type PhoneSettings = Partial<
  Record<(typeof PHONE_SETTINGS)[number], string>
>;
