import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';

export function SeeAllLink({ screen }: { screen: 'Achievements' | 'History' }) {
  const navigation = useNavigation();
  const subject = screen.toLowerCase();
  return (
    <Touchable
      testID={`open-${subject}`}
      accessibilityLabel={`See all ${subject}`}
      onPress={() => navigation.navigate(screen)}
      style={styles.link}
    >
      <AppText variant="label" color="accentText">
        See all
      </AppText>
      <Icon name="chevron-right" size={18} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', marginRight: -4 },
});
