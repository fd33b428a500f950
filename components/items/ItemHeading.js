import { CATEGORIES, describeCondition } from '@porchling/functions/domain/categories';

import { formatElapsedTime } from '../../utils/dateFormatting';
import { joinDetails, preventLineBreaks } from '../../utils/labels';
import { Column, Row } from '../common/Flex';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';

export function ItemHeading({ item }) {
  const details = joinDetails(
    item.isOwn ? 'Your listing' : item.ownerFirstName,
    item.neighborhoodName,
    !item.isOwn && preventLineBreaks(item.distanceLabel),
    preventLineBreaks(formatElapsedTime(item.listedAt)),
  );
  return (
    <Column>
      <Column gap="xxs">
        <ThemedText role="heading" variant="title">
          {item.title}
        </ThemedText>
        <ThemedText color="secondaryText">{details}</ThemedText>
      </Column>
      <Row wraps gap="sm">
        <Tag label={CATEGORIES[item.category].label} />
        <Tag label={item.ageRange} />
        <Tag {...describeCondition(item.condition)} />
      </Row>
    </Column>
  );
}
