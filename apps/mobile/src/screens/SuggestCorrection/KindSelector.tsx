import type { CorrectionKind } from '@dorobar/shared/api';
import { Card, Chip, Divider, ListRow, type IconDefinition } from '@dorobar/shared/components';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faStoreSlash } from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/business/ChipGroup';

const options: { kind: CorrectionKind; icon: IconDefinition }[] = [
  { kind: 'hours', icon: faClock },
  { kind: 'phone', icon: faPhone },
  { kind: 'name', icon: faPen },
  { kind: 'location', icon: faLocationDot },
  { kind: 'closed', icon: faStoreSlash },
];

interface KindSelectorProps {
  selectedKind: CorrectionKind | undefined;
  onSelect: (kind: CorrectionKind) => void;
}

/** A list until a kind is selected, then chips that leave room for its editor. */
export function KindSelector({ selectedKind, onSelect }: KindSelectorProps) {
  const { t } = useTranslation('correction');

  if (selectedKind) {
    return (
      <ChipGroup label={t('question')}>
        {options.map(({ kind, icon }) => (
          <Chip
            key={kind}
            label={t(`kinds.${kind}`)}
            icon={icon}
            isSelected={kind === selectedKind}
            onPress={() => onSelect(kind)}
          />
        ))}
      </ChipGroup>
    );
  }
  return (
    <Card isList>
      {options.map(({ kind, icon }, index) => (
        <Fragment key={kind}>
          {index > 0 && <Divider />}
          <ListRow
            title={t(`kinds.${kind}`)}
            subtitle={t(`descriptions.${kind}`)}
            icon={icon}
            onPress={() => onSelect(kind)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
