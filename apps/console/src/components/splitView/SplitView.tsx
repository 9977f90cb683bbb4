import { Button, EmptyState } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Navigate } from 'react-router';
import { sections } from '../../sections';
import { useBreakpoints } from '../useBreakpoints';
import { DetailFocusContext } from './DetailFocusContext';
import { getSelectionStep } from './getSelectionStep';
import { ListPane } from './ListPane';
import { MissingItem } from './MissingItem';
import { useListSelection, type ListSelectionOptions } from './useListSelection';

interface ListProps<Item> extends ListSelectionOptions<Item> {
  /** Search and filter controls above the rows. */
  filters?: ReactNode;
  renderRow: (item: Item) => ReactNode;
}

/** renderDetailById is for a detail that loads its own data, whether or not the list has the item. */
type DetailProps<Item> =
  | { renderDetail: (item: Item, removeItem: () => void) => ReactNode }
  | { renderDetailById: (id: string) => ReactNode };

/** A list beside the detail of its selected item. A narrow window shows one of the two. */
export function SplitView<Item>(props: ListProps<Item> & DetailProps<Item>) {
  const { section, query, filters, renderRow } = props;
  const { t } = useTranslation(['console', 'common']);
  const { joinDetails } = useFormatters();
  const { hasTwoPanes } = useBreakpoints();
  const listRef = useRef<HTMLElement>(null);
  const detailRef = useRef<HTMLElement>(null);
  const selection = useListSelection(props);
  const { items, selectedId, selectedIndex, selectItem } = selection;
  const isListHidden = !hasTwoPanes && !!selectedId;

  function focusDetail() {
    detailRef.current?.focus();
    detailRef.current?.scrollTo({ top: 0 });
  }

  useEffect(() => {
    (isListHidden ? detailRef : listRef).current?.focus();
  }, [isListHidden]);

  useEffect(() => {
    detailRef.current?.scrollTo({ top: 0 });
  }, [selectedId]);

  function moveSelection(event: KeyboardEvent) {
    const step = getSelectionStep(event, listRef.current);
    const item = step && items[selectedIndex + step];
    if (item) {
      event.preventDefault();
      const rows = listRef.current?.querySelectorAll<HTMLElement>('.row-link');
      (isListHidden ? detailRef.current : rows?.[selectedIndex + step])?.focus();
      selectItem(item);
    }
  }

  function renderSelection(id: string) {
    if ('renderDetailById' in props) {
      return props.renderDetailById(id);
    }
    const item = items[selectedIndex];
    return item ? (
      props.renderDetail(item, selection.removeSelectedItem)
    ) : (
      <MissingItem query={query} onContinue={() => selectItem()} />
    );
  }

  function renderNoSelection() {
    if (!hasTwoPanes || items.length === 0) {
      return null;
    }
    const { icon, countKey } = sections[section];
    return countKey ? (
      <Navigate to={selection.getPath(items[0])} replace />
    ) : (
      <EmptyState
        icon={icon}
        tone="neutral"
        title={t('list.selectTitle')}
        message={t('list.selectMessage')}
      />
    );
  }

  return (
    <div className="split-view" data-two-panes={hasTwoPanes} onKeyDown={moveSelection}>
      <title>{joinDetails(t(`sections.${section}.title`), t('title'))}</title>
      <section
        ref={listRef}
        aria-label={t(`sections.${section}.title`)}
        tabIndex={-1}
        hidden={isListHidden}
        className="list-pane"
      >
        <ListPane
          section={section}
          query={query}
          selection={selection}
          filters={filters}
          renderRow={renderRow}
          onOpenRow={focusDetail}
        />
      </section>
      <section
        ref={detailRef}
        aria-label={t('list.details')}
        tabIndex={0}
        hidden={!hasTwoPanes && !selectedId}
        className="detail-pane"
      >
        {!hasTwoPanes && (
          <Button
            variant="plain"
            isCompact
            icon={faChevronLeft}
            label={t('common:actions.back')}
            onPress={() => selectItem()}
            style={styles.backButton}
          />
        )}
        <DetailFocusContext value={focusDetail}>
          <View key={selectedId} style={styles.detail}>
            {selectedId ? renderSelection(selectedId) : renderNoSelection()}
          </View>
        </DetailFocusContext>
      </section>
    </div>
  );
}

const styles = StyleSheet.create({
  backButton: {
    alignSelf: 'flex-start',
    marginStart: 4,
    marginTop: 4,
    marginBottom: -16,
    zIndex: 1,
  },
  detail: { flexGrow: 1 },
});
