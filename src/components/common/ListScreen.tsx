import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { contentColumn, SCREEN_PADDING } from '../../theme/spacing';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** An inner screen whose whole content is one virtualised list. */
export function ListScreen<Item>({ title, ...listProps }: FlatListProps<Item> & { title: string }) {
  return (
    <Screen header={<ScreenHeader title={title} />} isScrollable={false}>
      {/* Focusable, so that a keyboard can scroll a list that has no controls. */}
      <FlatList tabIndex={0} windowSize={5} contentContainerStyle={styles.content} {...listProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, padding: SCREEN_PADDING },
});
