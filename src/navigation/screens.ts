import type {ComponentType} from 'react';

import {AboutScreen} from '@/screens/AboutScreen';
import {DeleteAccountScreen} from '@/screens/DeleteAccountScreen';
import {DisplayNameScreen} from '@/screens/DisplayNameScreen';
import {HiddenAuthorsScreen} from '@/screens/HiddenAuthorsScreen';
import {MapScreen} from '@/screens/MapScreen';
import {ModerationScreen} from '@/screens/ModerationScreen';
import {MyNeedsScreen} from '@/screens/MyNeedsScreen';
import {MyReviewsScreen} from '@/screens/MyReviewsScreen';
import {NotificationSettingsScreen} from '@/screens/NotificationSettingsScreen';
import {PhotoViewerScreen} from '@/screens/PhotoViewerScreen';
import {PlacesToReviewScreen} from '@/screens/PlacesToReviewScreen';
import {ProfileScreen} from '@/screens/ProfileScreen';
import {ReviewFormScreen} from '@/screens/ReviewFormScreen';
import {SavedPlacesScreen} from '@/screens/SavedPlacesScreen';
import {SearchScreen} from '@/screens/SearchScreen';
import {SignInScreen} from '@/screens/SignInScreen';
import {UpdatesScreen} from '@/screens/UpdatesScreen';

import type {ScreenName, ScreenProps} from './types';

export const SCREENS: {[Name in ScreenName]: ComponentType<ScreenProps<Name>>} =
  {
    About: AboutScreen,
    DeleteAccount: DeleteAccountScreen,
    DisplayName: DisplayNameScreen,
    HiddenAuthors: HiddenAuthorsScreen,
    Map: MapScreen,
    Moderation: ModerationScreen,
    MyNeeds: MyNeedsScreen,
    MyReviews: MyReviewsScreen,
    NotificationSettings: NotificationSettingsScreen,
    PhotoViewer: PhotoViewerScreen,
    PlacesToReview: PlacesToReviewScreen,
    Profile: ProfileScreen,
    ReviewForm: ReviewFormScreen,
    SavedPlaces: SavedPlacesScreen,
    Search: SearchScreen,
    SignIn: SignInScreen,
    Updates: UpdatesScreen,
  };
