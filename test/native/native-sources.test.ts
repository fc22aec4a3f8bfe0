import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { listFiles, LOCAL_MODULE_DIRECTORY, MOBILE_DIRECTORY, readText } from './support/files.ts';
import { listSyntaxErrors, parseSource } from './support/syntax-tree.ts';

const sources = [LOCAL_MODULE_DIRECTORY, path.join(MOBILE_DIRECTORY, 'plugins')]
  .flatMap((directory) => [...listFiles(directory, '.swift'), ...listFiles(directory, '.kt')])
  .map((filePath) => ({ filePath, fileName: path.basename(filePath) }));
const moduleSources = sources.filter(({ fileName }) => /Module\.\w+$/.test(fileName));

/** Returns the methods of an interface in the module's index.ts, except the one that Expo provides. */
function listDeclaredFunctions(interfaceName: string) {
  return parseSource(path.join(LOCAL_MODULE_DIRECTORY, 'index.ts'))
    .find({
      rule: { kind: 'interface_declaration', has: { field: 'name', regex: `^${interfaceName}$` } },
    })
    .field('body')
    .children()
    .filter((member) => member.kind() === 'method_signature')
    .map((method) => method.field('name').text())
    .filter((name) => name !== 'addListener');
}

describe('syntax', () => {
  test.each(sources)('$fileName parses without errors', ({ filePath }) => {
    expect(listSyntaxErrors(parseSource(filePath))).toEqual([]);
  });

  test.each([
    ['Broken.swift', 'struct Broken { func run() { print("a" }'],
    ['Broken.kt', 'class Broken {\n  fun run() {\n    println("a"\n  }\n}\n'],
  ])('the parser reports an error in %s', (fileName, source) => {
    expect(listSyntaxErrors(parseSource(fileName, source))).not.toEqual([]);
  });
});

describe.each(moduleSources)('$fileName', ({ filePath }) => {
  const className = path.parse(filePath).name;
  const source = readText(filePath);

  test('defines the functions that TypeScript declares', () => {
    const definedFunctions = [...source.matchAll(/Function(?:<.+>)?\("(\w+)"\)/g)].map(
      ([, name]) => name,
    );
    expect(definedFunctions).toEqual(listDeclaredFunctions(className));
  });

  test('has the name that TypeScript requires', () => {
    const [, moduleName] = /\bName\("(\w+)"\)/.exec(source);
    expect(readText(LOCAL_MODULE_DIRECTORY, 'index.ts')).toContain(
      `requireNativeModule('${moduleName}')`,
    );
  });

  test('is listed for autolinking', () => {
    const { apple, android } = JSON.parse(
      readText(LOCAL_MODULE_DIRECTORY, 'expo-module.config.json'),
    );
    const kotlinPackage = /^package (.+)$/m.exec(source)?.[1];
    expect([...apple.modules, ...android.modules]).toContain(
      kotlinPackage ? `${kotlinPackage}.${className}` : className,
    );
  });
});
