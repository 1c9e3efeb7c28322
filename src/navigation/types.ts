import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Photo} from '@/api/generated/model';
import type {Coordinate} from '@/utils/geometry';

/** What the map shows when another screen or a link opens it. */
export type MapTarget =
  {type: 'place'; placeId: string} | {type: 'address'; coordinate: Coordinate};

export type RootStackParams = {
  About: undefined;
  DeleteAccount: undefined;
  DisplayName: undefined;
  HiddenAuthors: undefined;
  Map: {target: MapTarget} | undefined;
  Moderation: undefined;
  MyNeeds: undefined;
  MyReviews: undefined;
  NotificationSettings: undefined;
  PhotoViewer: {photos: Photo[]; initialIndex: number};
  PlacesToReview: undefined;
  Profile: undefined;
  ReviewForm: {placeId: string};
  SavedPlaces: undefined;
  Search: undefined;
  /** With `reviewPlaceId`, sign-in ends on that place's review form; otherwise it goes back. */
  SignIn: {reviewPlaceId?: string; isSessionExpired?: boolean} | undefined;
  Updates: undefined;
};

export type ScreenName = keyof RootStackParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
