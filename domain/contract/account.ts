import {z} from 'zod';
import {instant, regionCode, text, uuid} from './fields';

export const PROVIDERS = ['line', 'google', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const profile = z.object({
  id: uuid,
  authUid: z.string(),
  displayName: text(0, 100).describe('Empty when the provider gave none'),
  regionCode,
  pushEnabled: z.boolean(),
  createdAt: instant,
});
export type Profile = z.infer<typeof profile>;

export const profileChange = profile
  .pick({displayName: true, regionCode: true, pushEnabled: true})
  .partial();
export type ProfileChange = z.infer<typeof profileChange>;

export const signInRequest = z.object({
  provider: z.enum(PROVIDERS),
  idToken: z.string().min(1).max(8192),
  nonce: z.string().max(256).optional(),
  displayName: text(0, 100)
    .optional()
    .describe('For a new account whose token holds no name, as with Apple'),
  regionCode: regionCode.optional().describe("A new account's region"),
});
export type SignInRequest = z.infer<typeof signInRequest>;

export const signInReply = z.object({token: z.string(), profile});
export type SignInReply = z.infer<typeof signInReply>;
