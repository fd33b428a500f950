import { useNavigation } from '@react-navigation/native';

import { Button } from '../common/Button';

export function BrowseNearbyButton({ style }) {
  const navigation = useNavigation();
  return (
    <Button
      label="See what’s nearby"
      onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
      style={style}
    />
  );
}
