import type { BusinessStats, CategoryId, PlaceDetail } from '@dorobar/shared/api';
import { CountBadge, Divider, ListRow, type IconDefinition } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { getLocalTime, getOpenState } from '@dorobar/shared/hours';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation, type RootStackParamList } from '../../navigation/types';

const FOOD_CATEGORY_IDS: CategoryId[] = ['restaurant', 'cafe', 'bakery'];

interface Section {
  routeName: Extract<keyof RootStackParamList, `Business${string}`>;
  icon: IconDefinition;
  title: string;
  subtitle: string;
  count?: number;
  isHidden?: boolean;
}

interface SectionRowsProps {
  place: PlaceDetail;
  stats: BusinessStats | undefined;
}

export function SectionRows({ place, stats }: SectionRowsProps) {
  const navigation = useAppNavigation();

  return useSections(place, stats).map(
    ({ routeName, count = 0, isHidden, ...rowProps }) =>
      !isHidden && (
        <Fragment key={routeName}>
          <ListRow
            {...rowProps}
            trailing={<CountBadge count={count} />}
            onPress={() => navigation.navigate(routeName, { placeId: place.id })}
          />
          <Divider />
        </Fragment>
      ),
  );
}

function useSections(place: PlaceDetail, stats: BusinessStats | undefined): Section[] {
  const { t } = useTranslation(['manage', 'business', 'common']);
  const { formatDate, formatDayHours, joinList } = useFormatters();
  const now = useNow();
  const openState = getOpenState(place, now);
  const todayHours = joinList(
    ...formatDayHours(place.hours, getLocalTime(now, place.utcOffset).weekday),
  );
  const { unansweredReviewCount, unreadMessageCount } = stats ?? {};
  const isNeverPublished = place.status === 'pending' || place.status === 'rejected';

  return [
    {
      routeName: 'BusinessReviews',
      icon: faStar,
      title: t('reviews.title'),
      subtitle: unansweredReviewCount
        ? t('reviews.unanswered', { reviewCount: unansweredReviewCount })
        : t('reviews.summary'),
      count: unansweredReviewCount,
      isHidden: isNeverPublished,
    },
    {
      routeName: 'BusinessMessages',
      icon: faComment,
      title: t('messages.title'),
      subtitle: unreadMessageCount
        ? t('messages.unread', { messageCount: unreadMessageCount })
        : t('messages.summary'),
      count: unreadMessageCount,
      isHidden: isNeverPublished,
    },
    {
      routeName: 'BusinessDetails',
      icon: faStore,
      title: t('details.title'),
      subtitle: t('details.summary'),
    },
    {
      routeName: 'BusinessHours',
      icon: faClock,
      title: t('business:hours.title'),
      subtitle:
        place.hours.length > 0 ? t('todayHours', { hours: todayHours }) : t('common:hours.unknown'),
    },
    {
      routeName: 'BusinessMenu',
      icon: faUtensils,
      title: t('menu.title'),
      subtitle:
        place.menuItems.length > 0
          ? t('menu.itemCount', { count: place.menuItems.length })
          : t('menu.emptyTitle'),
      isHidden: !FOOD_CATEGORY_IDS.includes(place.categoryId),
    },
    {
      routeName: 'BusinessPhotos',
      icon: faImages,
      title: t('photos.title'),
      subtitle:
        place.photoCount > 0
          ? t('photos.summary', { count: place.photoCount - 1 })
          : t('photos.emptyTitle'),
    },
    {
      routeName: 'BusinessClosure',
      icon: faCalendarXmark,
      title: t('closure.title'),
      subtitle:
        openState.status === 'temporarilyClosed'
          ? t('closure.active', { date: formatDate(openState.reopensOn) })
          : t('closure.summary'),
    },
  ];
}
