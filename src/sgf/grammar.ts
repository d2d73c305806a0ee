import { createFailure, type Result } from './importIssues';

/** One value of a property: `AB[aa][bb]` gives two. `value` still has its escapes. */
export interface SgfProperty {
  readonly identifier: string;
  readonly value: string;
}

export type SgfNode = readonly SgfProperty[];

interface GameTree {
  /** The non-empty nodes along the first child of each branch. */
  readonly mainLine: readonly SgfNode[];
  readonly variationCount: number;
  /** True when a `]` stands outside a value, so an unescaped one cut that value short. */
  readonly hasUnmatchedBracket: boolean;
  /** The index after the closing parenthesis. */
  readonly endIndex: number;
}

export interface SgfCollection {
  readonly firstTree: GameTree;
  readonly treeCount: number;
}

/** Matches the start of a game tree, with or without its `;`, or a node outside any tree. */
const TREE_OR_NODE_START = /\(\s*(?:;[\s;]*(?:[A-Za-z]+\s*\[|\()|[A-Z]+\[)|;\s*[A-Z]+\[/g;
const SUBTREE_START = /\(\s*(?:;|[A-Za-z]+\[)/y;

function findTreeOrNodeStart(text: string, fromIndex: number): number {
  TREE_OR_NODE_START.lastIndex = fromIndex;
  return TREE_OR_NODE_START.exec(text)?.index ?? -1;
}

function isSubtreeStart(text: string, index: number): boolean {
  SUBTREE_START.lastIndex = index;
  return SUBTREE_START.test(text);
}

/** Returns the index of the first unescaped `]` after `openIndex`, or -1. */
function findValueEnd(text: string, openIndex: number): number {
  let endIndex = text.indexOf(']', openIndex);
  while (endIndex !== -1) {
    let backslashCount = 0;
    while (text[endIndex - backslashCount - 1] === '\\') backslashCount++;
    if (backslashCount % 2 === 0) break;
    endIndex = text.indexOf(']', endIndex + 1);
  }
  return endIndex;
}

/**
 * Parses the game tree whose `(` is at `startIndex`, or returns null when it is not closed. The
 * main line is every node before the first `)`, so a depth counter replaces recursion.
 */
function parseGameTree(text: string, startIndex: number): GameTree | null {
  const mainLine: SgfNode[] = [];
  let node: SgfProperty[] | null = null;
  let identifier = '';
  let nextIdentifier = '';
  let depth = 1;
  let variationCount = 0;
  let isAfterSubtree = false;
  let hasUnmatchedBracket = false;

  for (let index = startIndex + 1; index < text.length; index++) {
    const character = text.charAt(index);
    if (character === '[') {
      const endIndex = findValueEnd(text, index);
      if (endIndex === -1) return null;
      if (nextIdentifier !== '') identifier = nextIdentifier;
      nextIdentifier = '';
      if (variationCount === 0 && !isAfterSubtree) {
        const property = { identifier, value: text.slice(index + 1, endIndex) };
        if (node === null) {
          node = [property];
          mainLine.push(node);
        } else {
          node.push(property);
        }
      }
      index = endIndex;
    } else if (character === ';' || (character === '(' && isSubtreeStart(text, index))) {
      if (character === '(') depth++;
      if (isAfterSubtree) variationCount++;
      isAfterSubtree = false;
      node = null;
      identifier = '';
      nextIdentifier = '';
    } else if (character >= 'A' && character <= 'Z') {
      nextIdentifier += character;
    } else if (character >= 'a' && character <= 'z') {
      // Lowercase letters start a new property but are not part of its identifier: `SiZe` is SZ.
      identifier = '';
    } else if (character === ']') {
      hasUnmatchedBracket = true;
    } else if (character === ')' && depth > 1) {
      depth--;
      isAfterSubtree = true;
    } else if (character === ')') {
      const nextStartIndex = findTreeOrNodeStart(text, index);
      if (text[nextStartIndex] !== ';') {
        return { mainLine, variationCount, hasUnmatchedBracket, endIndex: index + 1 };
      }
      // More nodes follow, so this parenthesis does not close the tree.
      hasUnmatchedBracket ||= text.slice(index, nextStartIndex).includes(']');
      index = nextStartIndex - 1;
    }
  }
  return null;
}

/** Parses the first game tree of `text` and counts the trees. Text around them is ignored. */
export function parseCollection(text: string): Result<SgfCollection> {
  const startIndex = findTreeOrNodeStart(text, 0);
  // Images and archives contain the start of a tree by chance, after NUL bytes that text lacks.
  if (startIndex === -1 || text.slice(0, startIndex).includes('\0')) {
    return createFailure({ code: 'notSgf' });
  }
  const firstTree = text[startIndex] === '(' ? parseGameTree(text, startIndex) : null;
  if (firstTree === null) return createFailure({ code: 'truncatedFile' });

  let treeCount = 1;
  let tree: GameTree | null = firstTree;
  while (tree !== null) {
    const nextStartIndex = findTreeOrNodeStart(text, tree.endIndex);
    if (nextStartIndex === -1) break;
    treeCount++;
    tree = parseGameTree(text, nextStartIndex);
  }
  return { ok: true, firstTree, treeCount };
}
