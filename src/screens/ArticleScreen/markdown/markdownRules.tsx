import { Fragment } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { RenderFunction, RenderRules } from 'react-native-markdown-display';
import { AppText } from '../../../components/common/AppText';
import { fonts } from '../../../theme/typography';
import { Blockquote } from './Blockquote';
import { BodyText } from './BodyText';
import { ListItem } from './ListItem';

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);

const renderList: RenderFunction = (node, children) => (
  <View key={node.key} role="list" style={styles.list}>
    {children}
  </View>
);

const renderListItem: RenderFunction = (node, children, [list]) => {
  const itemNumber = Number(list?.attributes.start ?? 1) + node.index;
  return (
    <ListItem key={node.key} marker={list?.type === 'ordered_list' ? `${itemNumber}.` : '•'}>
      {children}
    </ListItem>
  );
};

/** A text group is the inline content of a heading, a paragraph or a list item. */
const renderTextGroup: RenderFunction = (node, children, [parent]) =>
  parent?.type === 'heading2' ? (
    <AppText key={node.key} role="heading" variant="title" weight="bold" style={styles.heading}>
      {children}
    </AppText>
  ) : (
    <BodyText key={node.key}>{children}</BodyText>
  );

export const MARKDOWN_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: renderChildren,
  paragraph: renderChildren,
  blockquote: (node, children) => <Blockquote key={node.key}>{children}</Blockquote>,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  textgroup: renderTextGroup,
  text: node => node.content,
  strong: (node, children) => (
    <Text key={node.key} style={styles.strong}>
      {children}
    </Text>
  ),
  em: (node, children) => (
    <Text key={node.key} style={styles.emphasis}>
      {children}
    </Text>
  ),
  softbreak: () => ' ',
  hardbreak: () => null,
  // The app is offline: a link is plain text and an image is omitted.
  link: renderChildren,
  blocklink: renderChildren,
  image: () => null,
  unknown: renderChildren,
};

const styles = StyleSheet.create({
  body: { gap: 16, paddingHorizontal: 4 },
  heading: { marginTop: 12, marginBottom: -6 },
  list: { gap: 10 },
  strong: { fontFamily: fonts.bold },
  // The typeface has no italic, and `fontStyle` would make Android use the system font.
  emphasis: { fontFamily: fonts.semiBold },
});
