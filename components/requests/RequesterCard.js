import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { joinDetails, preventLineBreaks } from '../../utils/labels';
import { getAvailabilityLabels } from '../../utils/requestAvailability';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { InitialAvatar } from '../common/InitialAvatar';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { ActionMenu } from '../overlays/ActionMenu';

/** One family's request, as the giver sees it. `children` is its action. */
export function RequesterCard({ request, children }) {
  const { requesterId, firstName, neighborhoodName, distanceLabel, note } = request;
  const safetyActions = useSafetyActions({ userId: requesterId, firstName });
  const availabilityLabels = getAvailabilityLabels(request);

  return (
    <Card>
      <Row>
        <InitialAvatar firstName={firstName} />
        <Column fills gap="none">
          <ThemedText role="heading" variant="cardTitle">
            {firstName}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {joinDetails(neighborhoodName, preventLineBreaks(distanceLabel))}
          </ThemedText>
        </Column>
        <Column style={styles.menu}>
          {/* The key closes an open menu when the list recycles this card for another family. */}
          <ActionMenu
            key={requesterId}
            label={`More options for ${firstName}`}
            title={firstName}
            subtitle={neighborhoodName}
            actions={safetyActions}
          />
        </Column>
      </Row>
      <ThemedText>{note}</ThemedText>
      {availabilityLabels.length > 0 && (
        <Row wraps gap="sm" accessible aria-label={`Can pick up: ${availabilityLabels.join(', ')}`}>
          {availabilityLabels.map((label) => (
            <Tag key={label} icon="time-outline" label={label} />
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { alignSelf: 'flex-start', marginHorizontal: -SPACING.sm },
});
