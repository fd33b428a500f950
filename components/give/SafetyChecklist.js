import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { setSafetyCheck } from '../../utils/listingDraft';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { CheckRow } from '../forms/CheckRow';
import { RecallLink } from '../safety/SafetyReminder';

/** The checks that must be ticked before a crib or car seat is posted. */
export function SafetyChecklist({ draft: { checklist, checkedIds, changeDraft } }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Row style={styles.heading}>
        <Icon name="shield-checkmark" color="warning" />
        <ThemedText role="heading" variant="cardTitle" color="warning" style={styles.title}>
          {checklist.title}
        </ThemedText>
      </Row>
      {checklist.checks.map(({ id, label }) => (
        <CheckRow
          key={id}
          label={label}
          isChecked={checkedIds.includes(id)}
          onChange={(isChecked) => changeDraft(setSafetyCheck, id, isChecked)}
        />
      ))}
      <RecallLink url={checklist.recallUrl} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.warningTint,
  },
  heading: { paddingBottom: SPACING.xs },
  title: { flex: 1 },
}));
