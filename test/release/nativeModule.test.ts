import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlinGrammar from '@ast-grep/lang-kotlin';
import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { appStore } from '../../platform/store/appStore';
import { NATIVE_MODULE, STORE_EVENT } from '../../platform/store/nativeStore';
import { autolinking } from '../../scripts/autolinking';
import { createFakeNativeStore } from '../store/fakeNativeStore';

registerDynamicLanguage({ swift: swiftGrammar, kotlin: kotlinGrammar });

const MODULE = path.resolve(__dirname, '../../modules/quiz-store');

function sourceFiles(extension: string) {
  return readdirSync(MODULE, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => ({ file, source: readFileSync(path.join(MODULE, file), 'utf8') }));
}

/** The parser mends a missing bracket with an empty node instead of an error. */
function linesWithSyntaxErrors(language: string, source: string): number[] {
  return parse(language, source)
    .root()
    .findAll({ rule: { any: [{ kind: 'ERROR' }, { regex: '^$' }] } })
    .map((node) => node.range().start.line + 1);
}

function captured(source: string, pattern: RegExp): Set<string | undefined> {
  return new Set([...source.matchAll(pattern)].map((match) => match[1]));
}

describe.each([
  { platform: 'ios', language: 'swift', extension: '.swift', field: /"(\w+)"(?::|\] =)/g },
  { platform: 'android', language: 'kotlin', extension: '.kt', field: /"(\w+)" to /g },
] as const)('the $language module', ({ platform, language, extension, field }) => {
  const files = sourceFiles(extension);
  const code = files.map(({ source }) => source).join('\n');
  // The compiler holds the fake to the adapter's types, so its names are TypeScript's names.
  const fake = createFakeNativeStore(platform);

  test.each(files)('$file parses, and would not without its last bracket', ({ source }) => {
    expect(linesWithSyntaxErrors(language, source)).toEqual([]);
    expect(linesWithSyntaxErrors(language, source.trimEnd().slice(0, -1))).not.toEqual([]);
  });

  test('has the name and the event that TypeScript uses', () => {
    expect(captured(code, /\bName\("(\w+)"\)/g)).toEqual(new Set([NATIVE_MODULE]));
    expect(captured(code, /\bEvents\("(\w+)"\)/g)).toEqual(new Set([STORE_EVENT]));
    expect(captured(code, /\bsendEvent\("(\w+)"/g)).toEqual(new Set([STORE_EVENT]));
  });

  test('has the functions that TypeScript calls, with as many arguments', () => {
    const declared = [...code.matchAll(/AsyncFunction\("(\w+)"\)(.*)/g)].map(
      ([, name, signature = '']) => [name, signature.split(': String').length - 1],
    );
    const called = Object.entries(fake.native)
      .filter(([name]) => name !== 'addListener')
      .map(([name, call]) => [name, call.length]);

    expect(Object.fromEntries(declared)).toEqual(Object.fromEntries(called));
  });

  test('writes the fields that TypeScript reads', () => {
    const expected = ['code', 'message', 'price', 'records', ...Object.keys(fake.paid())];

    expect(captured(code, field)).toEqual(new Set(expected));
  });
});

test('Swift sends the codes that TypeScript maps', () => {
  const code = sourceFiles('.swift')
    .map(({ source }) => source)
    .join('\n');

  expect(captured(code, /\bcode\("(\w+)"\)/g)).toEqual(new Set(appStore.codes.keys()));
});

describe('autolinking finds the class that the source declares', () => {
  function declared(extension: string, pattern: RegExp) {
    return sourceFiles(`Module${extension}`)[0]?.source.match(pattern)?.[1];
  }

  test('on ios', () => {
    const className = declared('.swift', /^public class (\w+): Module/m);

    expect(autolinking('resolve', 'ios')).toMatchObject({
      modules: expect.arrayContaining([
        expect.objectContaining({
          pods: [expect.objectContaining({ podName: 'QuizStore' })],
          modules: [expect.objectContaining({ class: className })],
        }),
      ]),
    });
  });

  test('on android', () => {
    const packageName = declared('.kt', /^package (\S+)/m);
    const className = declared('.kt', /^class (\w+) : Module\(\)/m);
    const modules = [expect.objectContaining({ classifier: `${packageName}.${className}` })];

    expect(autolinking('resolve', 'android')).toMatchObject({
      modules: expect.arrayContaining([
        expect.objectContaining({ projects: [expect.objectContaining({ modules })] }),
      ]),
    });
  });
});
