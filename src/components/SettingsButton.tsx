import { useNavigation } from '@react-navigation/native';
import { IconButton } from './common/IconButton';

export function SettingsButton({ testID }: { testID?: string }) {
  const navigation = useNavigation();
  return (
    <IconButton
      testID={testID}
      variant="raised"
      icon="cog-outline"
      accessibilityLabel="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
