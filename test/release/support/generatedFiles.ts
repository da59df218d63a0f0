import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getGeneratedPath(relativePath) {
  return path.join(process.env.PREBUILD_DIRECTORY, relativePath);
}

export function readText(relativePath) {
  return readFileSync(getGeneratedPath(relativePath), 'utf8');
}

export function readPlist(relativePath) {
  return plist.parse(readText(relativePath));
}

export function readXml(relativePath) {
  return XML.parseXMLAsync(readText(relativePath));
}

export async function readAndroidManifest(sourceSet) {
  const { manifest } = await readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return manifest;
}
