import blocks from '../../../docs/manual.md';

/** The manual, cut at its second-level headings. The app draws its own list of contents. */
export const CHAPTERS = blocks
  .reduce((chapters, block) => {
    if (block.depth === 2) chapters.push({ title: block.text, blocks: [] });
    else chapters[chapters.length - 1]?.blocks.push(block);
    return chapters;
  }, [])
  .filter(({ title }) => title !== 'Contents');
