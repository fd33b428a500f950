import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { formatMonth } from '../../utils/dateFormatting';
import { formatCount, formatFirstName } from '../../utils/labels';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { InitialAvatar } from '../common/InitialAvatar';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { SkeletonBlock, SkeletonGroup } from '../feedback/SkeletonBlock';

const MARKER_SIZE = 36;

function formatFamily({ firstName, neighborhoodName }) {
  const name = formatFirstName(firstName);
  return neighborhoodName ? `${name} in ${neighborhoodName}` : name;
}

function TimelineRow({ marker, title, caption, isLast }) {
  const styles = useStyles();
  return (
    <Row accessible role="listitem" style={styles.row}>
      <View style={styles.markerColumn}>
        {marker}
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column fills gap="none" style={[styles.rowText, !isLast && styles.spacedRowText]}>
        <ThemedText variant="label">{title}</ThemedText>
        {Boolean(caption) && (
          <ThemedText variant="caption" color="secondaryText">
            {caption}
          </ThemedText>
        )}
      </Column>
    </Row>
  );
}

function NextStepMarker() {
  return (
    <View style={useStyles().nextStepMarker}>
      <Icon name="heart" size="sm" color="accent" />
    </View>
  );
}

function buildRows({ steps, homeCount }, nextStepLabel) {
  const stepRows = steps.map((step) => ({
    marker: <InitialAvatar firstName={step.firstName} size={MARKER_SIZE} />,
    title: formatFamily(step),
    caption: formatMonth(step.month),
  }));
  // A family that received the item has no step until it lists the item again.
  if (homeCount > steps.length) {
    const marker = <IconCircle icon="home" tone="success" size={MARKER_SIZE} />;
    return [...stepRows, { marker, title: 'Now loved in a new home' }];
  }
  if (!nextStepLabel) return stepRows;
  return [...stepRows, { marker: <NextStepMarker />, title: nextStepLabel }];
}

export function JourneyTimeline({ journey, nextStepLabel }) {
  const styles = useStyles();
  const rows = buildRows(journey, nextStepLabel);
  return (
    <Card>
      <Row wraps gap="sm" style={styles.heading}>
        <ThemedText role="heading" variant="cardTitle">
          Its journey
        </ThemedText>
        <Tag
          icon="leaf"
          tone="success"
          label={`${formatCount(journey.homeCount, 'home')} so far`}
        />
      </Row>
      <View role="list">
        {rows.map((row, index) => (
          <TimelineRow key={index} {...row} isLast={index === rows.length - 1} />
        ))}
      </View>
    </Card>
  );
}

export function JourneySkeleton({ header }) {
  return (
    <SkeletonGroup style={{ gap: SPACING.lg }}>
      {header}
      <Card>
        <SkeletonBlock width="35%" />
        {['60%', '45%'].map((width) => (
          <Row key={width}>
            <SkeletonBlock width={MARKER_SIZE} height={MARKER_SIZE} borderRadius={RADII.pill} />
            <SkeletonBlock width={width} />
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  heading: { justifyContent: 'space-between' },
  row: { alignItems: 'stretch' },
  markerColumn: { alignItems: 'center' },
  connector: { flex: 1, width: SPACING.xxs, backgroundColor: colors.border },
  rowText: { justifyContent: 'center' },
  spacedRowText: { paddingBottom: SPACING.md },
  nextStepMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
