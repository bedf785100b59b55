import { Lexer } from 'marked';
import memoizeOne from 'memoize-one';

export const tokensOf = memoizeOne((markdown) => Lexer.lex(markdown));
