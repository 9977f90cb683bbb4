import type { CorrectionKind, ReportTargetType } from '@dorobar/shared/api';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ProfileSection = 'diary' | 'reviews' | 'businesses';

export type TabParamList = {
  Explore: undefined;
  Map: undefined;
  Neighborhood: undefined;
  Inbox: undefined;
  Profile: { section?: ProfileSection } | undefined;
};

type PlaceParams = { placeId: string };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SavedPlaces: undefined;
  Place: PlaceParams;
  WriteReview: PlaceParams;
  /** Shows the photos of reviewId when it is set, else those of the place, starting at photoId. */
  PhotoViewer: PlaceParams & { photoId: string; reviewId?: string };
  Reply: { reviewId: string };
  Report: { targetType: ReportTargetType; targetId: string };
  SuggestCorrection: PlaceParams & { kind?: CorrectionKind };
  SignIn: undefined;
  SignInCode: { email: string };
  ProfileSetup: undefined;
  Settings: undefined;
  EditProfile: undefined;
  BlockedList: undefined;
  /** placeId opens the member's own thread with that place. */
  Conversation: { threadId: string } | PlaceParams;
  RegisterBusiness: undefined;
  ClaimBusiness: PlaceParams;
  ManageBusiness: PlaceParams;
  BusinessDetails: PlaceParams;
  BusinessHours: PlaceParams;
  BusinessMenu: PlaceParams;
  BusinessPhotos: PlaceParams;
  BusinessReviews: PlaceParams;
  BusinessMessages: PlaceParams;
  BusinessClosure: PlaceParams;
  BusinessWebPage: PlaceParams;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
