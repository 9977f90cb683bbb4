import { Icon, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles, MIN_TOUCH_SIZE } from '@dorobar/shared/theme';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { NavLink, useMatch } from 'react-router';
import { scrollIntoView } from '../components/scrollIntoView';
import { sectionNames, sections, type SectionName } from '../sections';
import { api, liveQueryOptions } from '../store/api';

export function Sidebar({ isHorizontal }: { isHorizontal: boolean }) {
  const styles = useStyles();
  const { data: summary } = api.useGetModerationSummaryQuery(undefined, liveQueryOptions);
  return (
    <View role="navigation" style={isHorizontal ? styles.strip : styles.sidebar}>
      <ScrollView
        horizontal={isHorizontal}
        contentContainerStyle={[styles.links, isHorizontal && styles.stripLinks]}
      >
        {sectionNames.map(section => {
          const { countKey } = sections[section];
          return (
            <SectionLink key={section} section={section} count={countKey && summary?.[countKey]} />
          );
        })}
      </ScrollView>
    </View>
  );
}

function SectionLink({ section, count }: { section: SectionName; count?: number }) {
  const styles = useStyles();
  const { t } = useTranslation('console');
  const { formatNumber } = useFormatters();
  const isActive = useMatch(`/${section}/*`) !== null;
  return (
    <NavLink to={`/${section}`} className="section-link" ref={isActive ? scrollIntoView : null}>
      <View style={styles.link}>
        <Icon
          icon={sections[section].icon}
          size={15}
          color={isActive ? 'accentText' : 'textMuted'}
        />
        <Text
          isLabel
          color={isActive ? 'accentText' : 'text'}
          weight={isActive ? 'semibold' : 'regular'}
          style={styles.label}
        >
          {t(`sections.${section}.title`)}
        </Text>
        {!!count && (
          <Text variant="secondary" color="textMuted" isLabel>
            {formatNumber(count)}
          </Text>
        )}
      </View>
    </NavLink>
  );
}

const useStyles = createThemedStyles(colors => ({
  sidebar: { width: 216, borderEndWidth: 1, borderColor: colors.border },
  strip: { borderBottomWidth: 1, borderColor: colors.border },
  links: { gap: 2, padding: 12 },
  stripLinks: { paddingVertical: 6 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
  },
  label: { flexGrow: 1 },
}));
