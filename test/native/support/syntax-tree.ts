import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { readText } from './files.ts';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGE_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift', '.ts': Lang.TypeScript };

export function parseSource(filePath: string, source = readText(filePath)) {
  return parse(LANGUAGE_BY_EXTENSION[path.extname(filePath)], source).root();
}

/** tree-sitter recovers from an error with an ERROR node, or with an empty node for a missing token. */
export function listSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(listSyntaxErrors);
}

function findTexts(node: SgNode, kind: string) {
  return node.findAll({ rule: { kind } }).map((match) => match.text());
}

/** Returns the string literals of a Swift file without their quotes. Interpolations stay as written. */
export function listSwiftStrings(filePath: string) {
  return findTexts(parseSource(filePath), 'line_string_literal').map((text) => text.slice(1, -1));
}
