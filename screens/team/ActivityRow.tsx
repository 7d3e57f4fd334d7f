import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Stack';
import { cardStyle } from '../../components/styles/cardStyle';
import { themedStyles } from '../../contexts/appearance';
import type { Activity } from '../../domain/activity';
import { SPACE } from '../../utils/designTokens';
import { joinWithDots, showDate, showTime } from '../../utils/displayFormats';
import { describeActivity } from './activityText';

export const ActivityRow = memo(function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation(['team', 'common', 'followUps']);
  const styles = useStyles();
  const { title, lines } = describeActivity(t, activity);
  const { event, note } = activity.detail;
  const isForOwner = event === 'sent_to_owner';
  return (
    <Row top gap="ms" style={styles.card}>
      <Avatar name={activity.userName} tone={isForOwner ? 'warning' : 'primary'} />
      <Column fill gap="none">
        <AppText variant="strong">{title}</AppText>
        {lines.map(line => (
          <AppText key={line} variant="detail">
            {line}
          </AppText>
        ))}
        {!!note && (
          // What was sent to the owner exists nowhere else, so it is never cut short.
          <AppText variant="detail" selectable numberOfLines={isForOwner ? undefined : 3}>
            {note}
          </AppText>
        )}
        <AppText variant="detail" color="muted">
          {joinWithDots(activity.userName, `${showDate(activity.at)}, ${showTime(activity.at)}`)}
        </AppText>
      </Column>
    </Row>
  );
});

const useStyles = themedStyles(palette => ({
  card: { padding: SPACE.ms, ...cardStyle(palette) },
}));
