const { lexer } = require('marked');

const spansOf = (tokens) =>
  tokens.map(({ type, text, href }) => ({ type, text: text.replace(/\s+/g, ' '), href }));

const BLOCKS = {
  heading: ({ depth, text }) => ({ depth, text }),
  paragraph: ({ tokens }) => ({ spans: spansOf(tokens) }),
  list: ({ ordered, items }) => ({
    ordered,
    items: items.map((item) => spansOf(item.tokens[0].tokens)),
  }),
  table: ({ rows }) => ({ rows: rows.map((row) => row.map((cell) => spansOf(cell.tokens))) }),
};

/** Turns Markdown into a module of plain blocks, so that the app ships no parser. */
function markdownModule(source) {
  const blocks = lexer(source)
    .filter(({ type }) => type !== 'space' && type !== 'html')
    .map((token) => {
      if (!BLOCKS[token.type]) throw new Error(`The app cannot draw Markdown's ${token.type}`);
      return { type: token.type, ...BLOCKS[token.type](token) };
    });
  return `module.exports = ${JSON.stringify(blocks)};`;
}

// `process` makes this file a Jest transformer too.
module.exports = { markdownModule, process: (source) => ({ code: markdownModule(source) }) };
