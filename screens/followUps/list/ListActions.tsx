import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import { RADIUS, SPACE } from '../../../utils/designTokens';

interface ListActionsProps {
  filtering: boolean;
  selecting: boolean;
  onFiltering: (filtering: boolean) => void;
  onSelecting: (selecting: boolean) => void;
}

/** Schedule is up here, because a floating button would cover some row's Done. */
export const ListActions = memo(function ListActions({ filtering, selecting, onFiltering, onSelecting }: ListActionsProps): ReactElement {
  const { t } = useTranslation('followUps');
  const { schedule } = useFollowUpSheets();
  return (
    <>
      <IconButton
        icon={filtering ? 'search-off' : 'search'}
        label={t(filtering ? 'filter.close' : 'filter.open')}
        onPress={() => onFiltering(!filtering)}
      />
      <IconButton
        icon={selecting ? 'close' : 'checklist'}
        label={t(selecting ? 'selection.stop' : 'selection.start')}
        onPress={() => onSelecting(!selecting)}
      />
      <Tappable aria-label={t('schedule')} onPress={() => schedule()} style={useStyles().schedule}>
        <Icon name="add" size={26} color="onPrimary" />
      </Tappable>
    </>
  );
});

const useStyles = themedStyles(palette => ({
  schedule: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACE.xs,
    marginRight: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: palette.primary,
  },
}));
