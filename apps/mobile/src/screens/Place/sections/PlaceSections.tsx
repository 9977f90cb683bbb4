import type { PlaceDetail } from '@dorobar/shared/api';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { PlacePhotos } from '../../../components/reviews/PlacePhotos';
import { PlaceReviews } from '../../../components/reviews/PlaceReviews';
import { MenuSection } from './MenuSection';
import { OverviewSection } from './OverviewSection';
import { PlaceFooter } from './PlaceFooter';
import { SectionHeading } from './SectionHeading';
import { listSectionKeys, type SectionKey } from './sectionLayout';
import { TransitStops } from './TransitStops';

interface PlaceSectionsProps {
  place: PlaceDetail;
  /** The last section is at least this tall, so that every tab can scroll its section to the top. */
  viewportHeight: number;
  onSectionLayout: (key: SectionKey, event: LayoutChangeEvent) => void;
}

export const PlaceSections = memo(function PlaceSections({
  place,
  viewportHeight,
  onSectionLayout,
}: PlaceSectionsProps) {
  const { t } = useTranslation('place');
  const sections: Record<SectionKey, ReactNode> = {
    overview: (
      <>
        <OverviewSection place={place} />
        <TransitStops stops={place.transitStops} />
      </>
    ),
    menu: <MenuSection place={place} />,
    reviews: (
      <>
        <SectionHeading title={t('sections.reviews')} />
        <PlaceReviews place={place} />
      </>
    ),
    photos: (
      <View style={{ minHeight: viewportHeight }}>
        <SectionHeading title={t('sections.photos')} />
        {/* The wrapper keeps the empty state from filling the section's minimum height. */}
        <View>
          <PlacePhotos place={place} />
        </View>
        <PlaceFooter place={place} />
      </View>
    ),
  };
  return listSectionKeys(place).map(key => (
    <View key={key} testID={`place-section-${key}`} onLayout={event => onSectionLayout(key, event)}>
      {sections[key]}
    </View>
  ));
});
