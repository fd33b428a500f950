import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { useBrowseOrigin } from '../../hooks/useBrowseOrigin';
import { useBrowseRadius } from '../../hooks/useBrowseSearch';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { GradientHeader, MAX_HEADER_FONT_SCALE } from '../layout/GradientHeader';
import { SearchField } from './SearchField';

export function BrowseHeader({ isBusy, onOpenLocation, onOpenFilters }) {
  const styles = useStyles();
  const placeName = useBrowseOrigin()?.name ?? 'Your area';
  const { radiusMi } = useBrowseRadius();

  return (
    <GradientHeader>
      <Row>
        <Touchable
          label={`Change area: ${placeName}`}
          onPress={onOpenLocation}
          style={styles.placeButton}
        >
          <ThemedText
            variant="caption"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            Free from families near
          </ThemedText>
          <Row gap="xs">
            <ThemedText
              variant="header"
              color="onPrimary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.placeName}
            >
              {placeName}
            </ThemedText>
            <Icon name="chevron-down" size="sm" color="onPrimary" />
          </Row>
        </Touchable>
        <Touchable
          label={`Change distance: ${radiusMi} mi`}
          onPress={onOpenFilters}
          style={styles.radiusButton}
        >
          <Icon name="navigate" size="sm" color="onPrimary" />
          <ThemedText
            variant="label"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {radiusMi} mi
          </ThemedText>
        </Touchable>
      </Row>
      <SearchField isBusy={isBusy} />
    </GradientHeader>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  placeButton: { flex: 1 },
  placeName: { flexShrink: 1 },
  radiusButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.headerControl,
  },
}));
