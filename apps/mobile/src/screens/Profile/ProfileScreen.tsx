import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { TabScreenProps } from '../../navigation/types';
import { OwnBusinessList } from './businesses/OwnBusinessList';
import { DiaryList } from './diary/DiaryList';
import { ProfileHeader } from './ProfileHeader';
import { OwnReviewList } from './reviews/OwnReviewList';
import { VisitorProfile } from './VisitorProfile';

const sectionLists = { diary: DiaryList, reviews: OwnReviewList, businesses: OwnBusinessList };

export function ProfileScreen({ navigation, route }: TabScreenProps<'Profile'>) {
  const user = useCurrentUser();
  if (!user) {
    return <VisitorProfile />;
  }
  const selectedSection = route.params?.section ?? 'diary';
  const SectionList = sectionLists[selectedSection];
  return (
    <Screen>
      <OfflineBanner />
      <SectionList
        header={
          <ProfileHeader
            user={user}
            selectedSection={selectedSection}
            onSelectSection={section => navigation.setParams({ section })}
          />
        }
      />
    </Screen>
  );
}
