import { Lexer } from 'marked';
import { StyleSheet, View } from 'react-native';
import { Divider, Text, ThemeProvider } from 'react-native-paper';
import { Deferred } from '@/shared/components';
import { paperTheme, space, tone, typeScale } from '@/shared/theme';
import { openLink } from '@/shared/utils';

const OPENABLE = /^(https:\/\/|tel:)/i;

/** Anything that is not emphasis or a safe link, HTML included, comes out as its text. */
function inline(token, key) {
  const content = token.tokens?.map(inline) ?? token.text;
  if (token.type === 'br') return '\n';
  if (token.type === 'strong' || token.type === 'em') {
    return (
      <Text key={key} style={styles[token.type]}>
        {content}
      </Text>
    );
  }
  if (token.type === 'link' && OPENABLE.test(token.href)) {
    return (
      <Text key={key} role="link" style={styles.link} onPress={() => openLink(token.href)}>
        {content}
      </Text>
    );
  }
  // A line wrapped in the file is not a line break.
  return typeof content === 'string' ? content.replace(/\n/g, ' ') : content;
}

function block(token, key) {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'hr':
      return <Divider key={key} />;
    case 'heading':
      return (
        <Text key={key} role="heading" aria-level={token.depth} style={styles.heading}>
          {inline(token)}
        </Text>
      );
    case 'blockquote':
      return (
        <View key={key} style={styles.quote}>
          {token.tokens.map(block)}
        </View>
      );
    case 'list':
      return (
        <View key={key} role="list" style={styles.list}>
          {token.items.map((item, index) => (
            <View key={index} role="listitem" style={styles.item}>
              <Text style={styles.bullet}>{token.ordered ? `${token.start + index}.` : '•'}</Text>
              <View style={styles.itemBody}>{item.tokens.map(block)}</View>
            </View>
          ))}
        </View>
      );
    default:
      return (
        <Text key={key} style={styles.paragraph}>
          {inline(token) ?? token.raw}
        </Text>
      );
  }
}

const Blocks = ({ markdown }) => Lexer.lex(markdown).map(block);

/** The opening, up to the first heading, shows first. `children` follow the text. */
export function MarkdownBody({ markdown, children }) {
  const [opening] = markdown.split(/^#/m, 1);
  return (
    <ThemeProvider theme={paperTheme}>
      <Blocks markdown={opening} />
      <Deferred>
        <Blocks markdown={markdown.slice(opening.length)} />
        {children}
      </Deferred>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  paragraph: typeScale.reading,
  heading: { ...typeScale.heading, marginTop: space.md },
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  link: { color: tone.info, textDecorationLine: 'underline' },
  quote: { gap: space.sm, paddingLeft: space.lg, borderLeftWidth: 3, borderColor: tone.held },
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  bullet: { ...typeScale.reading, minWidth: space.lg, color: tone.held },
  itemBody: { flex: 1, gap: space.sm },
});
