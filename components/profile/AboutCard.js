import { useNavigation } from '@react-navigation/native';

import { MenuRow } from '../common/MenuRow';
import { TitledCard } from './TitledCard';

const POLICY_ROWS = {
  terms: { icon: 'people-outline', label: 'Community terms' },
  privacy: { icon: 'lock-closed-outline', label: 'Privacy policy' },
  support: { icon: 'help-buoy-outline', label: 'Help and support' },
  credits: { icon: 'ribbon-outline', label: 'Credits' },
};

export function AboutCard() {
  const navigation = useNavigation();
  return (
    <TitledCard title="About Porchling">
      {Object.entries(POLICY_ROWS).map(([policyId, rowProps]) => (
        <MenuRow
          key={policyId}
          {...rowProps}
          onPress={() => navigation.navigate('Policy', { policyId })}
        />
      ))}
    </TitledCard>
  );
}
