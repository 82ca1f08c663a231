import Markdown, { AstRenderer, MarkdownIt } from 'react-native-markdown-display';
import { MARKDOWN_RULES } from '../markdown/markdownRules';

// Links and images are parsed so that `MARKDOWN_RULES` can drop their addresses.
const parser = MarkdownIt('zero').enable([
  'heading',
  'list',
  'blockquote',
  'emphasis',
  'escape',
  'newline',
  'link',
  'image',
]);

// A renderer of our own has none of the library's styles, which set `fontWeight`.
const renderer = new AstRenderer(MARKDOWN_RULES, {});

export function MarkdownBody({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} renderer={renderer}>
      {markdown}
    </Markdown>
  );
}
