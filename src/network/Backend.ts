import type {
  Profile,
  ProfileChange,
  SignInReply,
  SignInRequest,
} from '../../domain/contract/account';
import type {
  Appointment,
  BookingRequest,
  Slot,
  SlotRange,
} from '../../domain/contract/appointment';
import type {
  FacilityDetails,
  QueueStatus,
} from '../../domain/contract/facility';
import type {Favourite} from '../../domain/contract/favourite';
import type {FeedbackRequest} from '../../domain/contract/feedback';
import type {Marker, MarkerRequest} from '../../domain/contract/markers';
import type {
  Member,
  MemberChange,
  NewMember,
} from '../../domain/contract/member';
import type {LiveListing, Region} from '../../domain/contract/region';
import type {Reminder, ReminderDraft} from '../../domain/contract/reminder';
import type {SearchPage, SearchRequest} from '../../domain/contract/search';
import type {
  WaterEntry,
  WaterRange,
  WaterReceipt,
} from '../../domain/contract/water';
import type {RegionCode} from '../../domain/regions';

export interface PhoneBookDownload {
  etag: string;
  /** Left as text, which is how the device stores it. */
  json: string;
}

/** The API as the app sees it. A refusal throws ApiError; no reply throws NoReplyError. */
export interface Backend {
  regions(): Promise<Region[]>;
  /** Null when the copy with this ETag is still current. */
  phoneBook(
    region: RegionCode,
    etag?: string,
  ): Promise<PhoneBookDownload | null>;
  liveListings(region: RegionCode): Promise<LiveListing[]>;
  search(request: SearchRequest, signal?: AbortSignal): Promise<SearchPage>;
  markers(request: MarkerRequest, signal?: AbortSignal): Promise<Marker[]>;
  facility(id: string): Promise<FacilityDetails>;
  queue(facilityId: string): Promise<QueueStatus | null>;
  slots(facilityId: string, range: SlotRange): Promise<Slot[]>;

  signIn(request: SignInRequest): Promise<SignInReply>;
  signOut(): Promise<void>;
  profile(): Promise<Profile>;
  changeProfile(change: ProfileChange): Promise<Profile>;
  deleteAccount(): Promise<void>;

  /** Soonest first. */
  appointments(): Promise<Appointment[]>;
  book(request: BookingRequest): Promise<Appointment>;
  cancelAppointment(id: string): Promise<Appointment>;

  /** Pinned ones first in pin order, then the newest. */
  favourites(): Promise<Favourite[]>;
  addFavourite(facilityId: string): Promise<void>;
  removeFavourite(facilityId: string): Promise<void>;
  /** With `knownPins`, what another phone changed since then is kept. */
  setPins(facilityIds: string[], knownPins?: string[]): Promise<void>;

  reminders(): Promise<Reminder[]>;
  saveReminder(id: string, draft: ReminderDraft): Promise<Reminder>;
  deleteReminder(id: string): Promise<void>;

  /** The owner first, then in the order added. */
  members(): Promise<Member[]>;
  addMember(member: NewMember): Promise<Member>;
  changeMember(id: string, change: MemberChange): Promise<Member>;
  deleteMember(id: string): Promise<void>;

  /** Oldest first. */
  waterEntries(range: WaterRange): Promise<WaterEntry[]>;
  sendWaterEntries(entries: WaterEntry[]): Promise<WaterReceipt>;
  /** Holds even if the entry only reaches the server afterwards. */
  deleteWaterEntry(id: string): Promise<void>;

  sendFeedback(feedback: FeedbackRequest): Promise<void>;
}

export interface Credentials {
  token: string;
  /** Called when the server no longer accepts the token. */
  onRefused(): void;
}

/** A backend is bound to one session, so work in flight never goes out under the next account. Guests pass null. */
export type ConnectBackend = (credentials: Credentials | null) => Backend;
