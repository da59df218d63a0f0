import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { DARK_COLORS, LIGHT_COLORS } from '@/utils/brand/colors';
import { CALCULATOR_LINK } from '@/utils/widget/mixLink';
import { createWidgetPayload } from '@/utils/widget/widgetPayload';

import appConfig from '../../app.json';
import targetConfig from '../../targets/widget/expo-target.config';
import { buildInput } from '../support/builders';
import { getSwiftConstant, readTargetFile, WIDGET_TARGET_DIRECTORY } from '../support/swiftSource';

registerDynamicLanguage({ swift });

const SWIFT_FILE_NAMES = readdirSync(WIDGET_TARGET_DIRECTORY).filter((name) =>
  name.endsWith('.swift'),
);

/** The parser marks an unexpected token as ERROR, and inserts an empty node for a missing one. */
function findErrorLines(node) {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

function parseSwift(source: string) {
  return parse('swift', source).root();
}

/** Returns the type of each stored property of the Swift payload, by name. */
function getDecodedFields() {
  const properties = parseSwift(readTargetFile('WidgetPayload.swift'))
    .find({ rule: { kind: 'class_declaration', regex: '^struct WidgetPayload: Decodable' } })
    .findAll({ rule: { kind: 'property_declaration' } });
  return properties.map((property) => ({
    name: property.field('name').text(),
    type: property
      .find({ rule: { kind: 'type_annotation' } })
      .child(1)
      .text(),
  }));
}

function serializePayload(recipeName?: string) {
  const { input, ...fields } = createWidgetPayload({ recipeName, input: buildInput() }, 'psi');
  return JSON.parse(JSON.stringify(fields));
}

test.each(SWIFT_FILE_NAMES)('%s has valid syntax', (fileName) => {
  expect(findErrorLines(parseSwift(readTargetFile(fileName)))).toEqual([]);
});

test.each(['struct A { let b: = 1 }', 'func a() { b(1 }'])(
  'the syntax check refuses %p',
  (source) => {
    expect(findErrorLines(parseSwift(source))).toContain(1);
  },
);

test('Swift decodes exactly the formatted fields, as optional where one can be absent', () => {
  const calculatorFields = serializePayload();
  const expectedFields = Object.entries(serializePayload('Desert tank')).map(([name, value]) => ({
    name,
    type: value.constructor.name + (name in calculatorFields ? '' : '?'),
  }));

  expect(getDecodedFields()).toEqual(expectedFields);
});

test.each([
  ['app', appConfig.expo.ios.entitlements],
  ['widget', targetConfig.entitlements],
])('the %s is entitled to the App Group that Swift reads', (_target, entitlements) => {
  expect(entitlements['com.apple.security.application-groups']).toEqual([
    getSwiftConstant('appGroup'),
  ]);
});

test('the empty widget links to the calculator', () => {
  expect(getSwiftConstant('calculatorLink')).toBe(CALCULATOR_LINK);
});

test.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s palette has the colors of the app', (theme, colors) => {
  const palette = parseSwift(readTargetFile('Theme.swift'))
    .find({ rule: { kind: 'property_declaration', regex: `^static let ${theme} ` } })
    .text();
  const swiftColors = [...palette.matchAll(/(\w+): Color\(hex: 0x(\w+)\)/g)].map(
    ([, role, hex]) => [role, `#${hex}`],
  );

  expect(swiftColors).toHaveLength(6);
  expect(colors).toMatchObject(Object.fromEntries(swiftColors));
});

test('Info.plist registers each bundled font', () => {
  const fileNames = readdirSync(path.join(WIDGET_TARGET_DIRECTORY, 'Fonts'));

  expect(readTargetFile('Info.plist').match(/\w+\.ttf/g)).toEqual(
    fileNames.filter((name) => name.endsWith('.ttf')),
  );
});
