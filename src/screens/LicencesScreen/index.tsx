import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ListScreen } from '../../components/common/ListScreen';
import { LICENCES } from '../../content/licences';
import { LicenceRow } from './sections/LicenceRow';

export function LicencesScreen() {
  return (
    <ListScreen
      title="Licences"
      data={LICENCES}
      keyExtractor={licence => licence.name}
      renderItem={({ item }) => <LicenceRow {...item} />}
      ListHeaderComponent={
        <AppText color="secondaryText" style={styles.introduction}>
          Fourleaf is built with these open-source fonts and libraries. Tap one to read its licence.
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4, paddingBottom: 16 },
});
