import { ANONYMOUS_NAME } from '@porchling/functions/domain/anonymousName';
import { CATEGORIES } from '@porchling/functions/domain/categories';

import { RADII, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { joinDetails } from '../../utils/labels';
import { Column } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { EvidencePhotos } from './EvidencePhotos';

const ERASED_CONTENT = {
  title: ANONYMOUS_NAME,
  caption: 'The content was deleted with the account.',
};

const CONTENT_DESCRIBERS = {
  item: ({ title, firstName, category, ageRange, description }) => ({
    title,
    caption: joinDetails(`Listed by ${firstName}`, CATEGORIES[category].label, ageRange),
    text: description,
  }),
  message: ({ firstName, itemTitle, text }) => ({
    title: `Message from ${firstName}`,
    caption: `In the chat about ${itemTitle}`,
    text: `“${text}”`,
  }),
  user: ({ firstName, neighborhoodName, requestNote }) => ({
    title: firstName,
    caption: `Member in ${neighborhoodName}`,
    text: requestNote && `Their latest request: “${requestNote}”`,
  }),
};

/** The copy of the listing, message or profile that was stored when `report` was filed. */
export function ReportedContent({ report: { targetType, content } }) {
  const styles = useStyles();
  const { title, caption, text } = content
    ? CONTENT_DESCRIBERS[targetType](content)
    : ERASED_CONTENT;

  return (
    <Column gap="sm" style={styles.panel}>
      <Column gap="xxs">
        <ThemedText variant="cardTitle">{title}</ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {caption}
        </ThemedText>
      </Column>
      {Boolean(text) && <ThemedText>{text}</ThemedText>}
      {content?.photoUrls.length > 0 && <EvidencePhotos photoUrls={content.photoUrls} />}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { padding: SPACING.md, borderRadius: RADII.field, backgroundColor: colors.background },
}));
