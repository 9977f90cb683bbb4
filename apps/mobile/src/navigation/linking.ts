import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

export const LINK_PREFIX = 'dorobar://';

/** The links that notifications and public pages open. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  // React Navigation would also open any other screen by its route name, with unchecked parameters.
  filter: url =>
    /^dorobar:\/\/((places|threads|businesses)\/[\da-f-]{36}(\/reviews)?|profile(\?section=(diary|reviews|businesses))?)$/.test(
      url,
    ),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Explore: '',
          Map: 'map',
          Neighborhood: 'neighborhood',
          Inbox: 'inbox',
          Profile: 'profile',
        },
      },
      Place: 'places/:placeId',
      Conversation: 'threads/:threadId?',
      ManageBusiness: 'businesses/:placeId',
      BusinessReviews: 'businesses/:placeId/reviews',
    },
  },
};
