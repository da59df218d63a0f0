import { readFileSync } from 'node:fs';
import path from 'node:path';

export const WIDGET_TARGET_DIRECTORY = path.join(__dirname, '../../targets/widget');

export function readTargetFile(fileName: string) {
  return readFileSync(path.join(WIDGET_TARGET_DIRECTORY, fileName), 'utf8');
}

/** Returns the value of the string constant `name` in WidgetPayload.swift. */
export function getSwiftConstant(name: string) {
  return new RegExp(`static let ${name} = "(.*)"`).exec(readTargetFile('WidgetPayload.swift'))?.[1];
}
