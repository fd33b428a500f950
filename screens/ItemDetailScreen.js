import { getSafetyReminder } from '@porchling/functions/domain/safetyGuidance';
import { useNavigation } from '@react-navigation/native';

import { ThemedText } from '../components/common/ThemedText';
import { Banner } from '../components/feedback/Banner';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { ItemDetailFallback } from '../components/items/ItemDetailFallback';
import { ItemDetailLayout } from '../components/items/ItemDetailLayout';
import { ItemFooter } from '../components/items/ItemFooter';
import { ItemGallery } from '../components/items/ItemGallery';
import { ItemHeading } from '../components/items/ItemHeading';
import { ItemJourney } from '../components/items/ItemJourney';
import { OwnerActions } from '../components/items/OwnerActions';
import { ActionMenu } from '../components/overlays/ActionMenu';
import { RequestSheet } from '../components/requests/RequestSheet';
import { SafetyReminder } from '../components/safety/SafetyReminder';
import { ITEM_VARIANTS } from '../constants/itemVariants';
import { useItemDetail } from '../hooks/useItems';
import { useRequestSheet } from '../hooks/useRequestSheet';
import { useSafetyActions } from '../hooks/useSafetyActions';
import { getItemVariantName } from '../utils/itemVariant';

function SafetyMenu({ item }) {
  const navigation = useNavigation();
  const actions = useSafetyActions({
    userId: item.ownerId,
    firstName: item.ownerFirstName,
    itemId: item.id,
    onBlocked: () => navigation.isFocused() && navigation.goBack(),
  });
  return (
    <ActionMenu
      variant="surface"
      title={item.title}
      subtitle={`From ${item.ownerFirstName}`}
      actions={actions}
    />
  );
}

function ItemDetail({ itemId, slug }) {
  const { query, item, journey, ownRequest, isLoaded, isNotFound, isOwnRequestLoading } =
    useItemDetail({ itemId, slug });
  const variantName = item && !isNotFound ? getItemVariantName({ item, ownRequest }) : null;
  const requestSheet = useRequestSheet({
    item,
    isLoaded,
    canRequest: variantName === 'requestable',
  });
  if (!variantName) return <ItemDetailFallback query={query} isNotFound={isNotFound} />;

  const { notice, actions, nextStepLabel } = ITEM_VARIANTS[variantName];
  const isRestricted = getSafetyReminder(item)?.isRestricted;

  return (
    <ItemDetailLayout
      query={query}
      title={item.title}
      gallery={<ItemGallery item={item} />}
      menu={!item.isOwn && <SafetyMenu item={item} />}
      footer={
        <ItemFooter
          actions={actions}
          item={item}
          ownRequest={ownRequest}
          isOwnRequestLoading={isOwnRequestLoading}
          onRequest={requestSheet.openSheet}
        />
      }
    >
      <StatusBanner offlineMessage="You’re offline. The latest details will load when you reconnect." />
      {notice && (
        <Banner {...notice}>
          {variantName === 'pending' && (
            <ThemedText variant="caption">You wrote: “{ownRequest.note}”</ThemedText>
          )}
        </Banner>
      )}
      <ItemHeading item={item} />
      {Boolean(item.description) && <ThemedText selectable>{item.description}</ThemedText>}
      {item.isOwn && <OwnerActions item={item} />}
      {isRestricted && <SafetyReminder listing={item} />}
      <ItemJourney query={query} journey={journey} nextStepLabel={nextStepLabel} />
      {!isRestricted && <SafetyReminder listing={item} />}
      {requestSheet.isOpen && <RequestSheet item={item} onClose={requestSheet.closeSheet} />}
    </ItemDetailLayout>
  );
}

export function ItemDetailScreen({ route }) {
  const { itemId, slug } = route.params;
  // A link or a push replaces the params of a mounted screen. The key discards the old item's state.
  return <ItemDetail key={itemId ?? slug} itemId={itemId} slug={slug} />;
}
