import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useLocationSearch } from '../../hooks/useLocations';
import { Column } from '../common/Flex';
import { MenuRow } from '../common/MenuRow';
import { ThemedText } from '../common/ThemedText';
import { Banner } from '../feedback/Banner';
import { RetryBanner } from '../feedback/RetryBanner';

/** Returns "Allston, MA 02134", or "Allston, MA" without `zip`. */
function formatLocation({ name, state, zip }) {
  return zip ? `${name}, ${state} ${zip}` : `${name}, ${state}`;
}

/** The places that match `query`. `onSelect` receives `{ name, lat, lng }`. */
export function LocationResults({ query, onSelect }) {
  const { colors } = useTheme();
  const searchQuery = useLocationSearch(query);
  const { data, error } = searchQuery;

  if (error) return <RetryBanner subject="Places" query={searchQuery} />;
  if (!data) return <ActivityIndicator aria-label="Searching" color={colors.accent} />;
  if (data.locations.length === 0) {
    return (
      <Banner
        role="alert"
        icon="search"
        tone="accent"
        message="We don’t know that place. Try a US ZIP code or the nearest town."
      />
    );
  }
  return (
    <Column gap="xs">
      {data.locations.map(({ name, state, zip, lat, lng }, index) => (
        <MenuRow
          key={index}
          icon="location-outline"
          label={formatLocation({ name, state, zip })}
          onPress={() => onSelect({ name, lat, lng })}
        />
      ))}
      <ThemedText variant="caption" color="secondaryText" align="center">
        Places from GeoNames and the US Census Bureau
      </ThemedText>
    </Column>
  );
}
