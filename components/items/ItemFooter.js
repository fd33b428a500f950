import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { useDisabledReason, useOfflineReason } from '../../hooks/useAvailability';
import { useRelistItem } from '../../hooks/useItems';
import { useCancelRequest } from '../../hooks/useRequests';
import { Button } from '../common/Button';
import { Row } from '../common/Flex';
import { SkeletonBlock, SkeletonGroup } from '../feedback/SkeletonBlock';
import { FooterBar } from '../layout/FooterBar';
import { BrowseNearbyButton } from './BrowseNearbyButton';
import { OpenChatButton } from './OpenChatButton';
import { ShareLinkButton } from './ShareLinkButton';

/** In a narrower window, two buttons fit on one line only without the share icon. */
const MIN_WIDTH_WITH_ICON = 375;

function ShareAction({ item }) {
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON;
  return <ShareLinkButton item={item} hasIcon={hasIcon} style={styles.secondary} />;
}

function RequestAction({ isOwnRequestLoading, onRequest }) {
  const disabledReason = useDisabledReason();
  if (isOwnRequestLoading) {
    return (
      <SkeletonGroup style={styles.primary}>
        <SkeletonBlock width="auto" height={SIZES.button} borderRadius={RADII.pill} />
      </SkeletonGroup>
    );
  }
  return (
    <Button
      label="Request"
      disabledReason={disabledReason}
      onPress={onRequest}
      style={styles.primary}
    />
  );
}

function CancelRequestAction({ ownRequest }) {
  const offlineReason = useOfflineReason();
  const cancellation = useCancelRequest();
  return (
    <Button
      label="Cancel request"
      variant="tinted"
      disabledReason={offlineReason}
      isBusy={cancellation.isPending}
      onPress={() => cancellation.runMutation(ownRequest)}
      style={styles.primary}
    />
  );
}

function OpenChatAction({ item, ownRequest }) {
  const { threadId } = item.isOwn ? item : ownRequest;
  return <OpenChatButton threadId={threadId} style={styles.primary} />;
}

function BrowseAction() {
  return <BrowseNearbyButton style={styles.primary} />;
}

function ViewRequestsAction({ item }) {
  const navigation = useNavigation();
  return (
    <Button
      label={item.pendingRequestCount ? `Requests · ${item.pendingRequestCount}` : 'Requests'}
      onPress={() => navigation.navigate('Requests', { itemId: item.id })}
      style={styles.primary}
    />
  );
}

function ViewChosenRequestAction({ item }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Their note"
      variant="outlined"
      onPress={() => navigation.navigate('Requests', { itemId: item.id })}
      style={styles.secondary}
    />
  );
}

function ViewReceivedAction() {
  const navigation = useNavigation();
  return (
    <Button
      label="My loop"
      variant="outlined"
      onPress={() =>
        navigation.popTo('Tabs', { screen: 'MyLoop', params: { segment: 'received' } })
      }
      style={styles.secondary}
    />
  );
}

function RelistAction({ item }) {
  const disabledReason = useDisabledReason();
  const relisting = useRelistItem();
  return (
    <Button
      label="List again"
      disabledReason={disabledReason}
      isBusy={relisting.isPending}
      onPress={() => relisting.runMutation(item)}
      style={styles.primary}
    />
  );
}

function ContactSupportAction() {
  const navigation = useNavigation();
  return (
    <Button
      label="Contact support"
      variant="outlined"
      onPress={() => navigation.navigate('Policy', { policyId: 'support' })}
      style={styles.primary}
    />
  );
}

const ACTION_COMPONENTS = {
  share: ShareAction,
  request: RequestAction,
  cancelRequest: CancelRequestAction,
  openChat: OpenChatAction,
  browse: BrowseAction,
  viewRequests: ViewRequestsAction,
  viewChosenRequest: ViewChosenRequestAction,
  viewReceived: ViewReceivedAction,
  relist: RelistAction,
  contactSupport: ContactSupportAction,
};

/** `actions` are keys of `ACTION_COMPONENTS`. Each receives the other props. */
export function ItemFooter({ actions, ...actionProps }) {
  return (
    <FooterBar hint={useDisabledReason()}>
      <Row wraps gap="sm">
        {actions.map((actionName) => {
          const Action = ACTION_COMPONENTS[actionName];
          return <Action key={actionName} {...actionProps} />;
        })}
      </Row>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 12 },
});
