import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';

/** Copyright notices by SPDX license identifier and package name. */
type LicenseCredits = Record<string, Record<string, string>>;

/** Notices in source file headers, which the package's own license file omits. */
const SOURCE_HEADER_CREDITS: LicenseCredits = {
  'Apache-2.0': {'jpeg-js (decoder)': '© 2011 notmasteryet'},
  'BSD-3-Clause': {'jpeg-js (encoder)': '© 2008 Adobe Systems Incorporated'},
};

const PACKAGE_DIRECTORY_PATTERN = /.*node_modules[/\\](@[^/\\]+[/\\])?[^/\\]+/;
const COPYRIGHT_PATTERN = /^Copyright (?!and )(?:\([cC]\) |© )?(.+)/gm;
/** Bracketed addresses and Markdown punctuation. */
const MARKUP_PATTERN = / [<(]\S+\.\S+[>)]|[`<>]/g;

/** Without a copyright line in the license file, returns `author`. */
function readCopyright(
  packageDirectory: string,
  author: string | {name: string} = '',
): string {
  const licenseText = readdirSync(packageDirectory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .map(fileName => readFileSync(path.join(packageDirectory, fileName)))
    .join('\n');
  const notices = [...licenseText.matchAll(COPYRIGHT_PATTERN)].map(
    ([, holder]) => `© ${holder}`,
  );
  return (
    notices.join(', ') || (typeof author === 'string' ? author : author.name)
  ).replace(MARKUP_PATTERN, '');
}

/**
 * The credits of the packages that contain `sourcePaths`, and of every direct dependency, because
 * the source map does not list the packages inside a generated worklet.
 */
export function readLicenseCredits(sourcePaths: string[]): LicenseCredits {
  const packageDirectories = new Set([
    ...sourcePaths.flatMap(
      sourcePath => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
    ),
    ...Object.keys(dependencies).map(name => path.join('node_modules', name)),
  ]);
  const credits = structuredClone(SOURCE_HEADER_CREDITS);
  for (const directory of [...packageDirectories].sort()) {
    const {name, license, author} = JSON.parse(
      readFileSync(path.join(directory, 'package.json'), 'utf8'),
    );
    for (const licenseId of license.replace(/[()]/g, '').split(/ AND | OR /)) {
      (credits[licenseId] ??= {})[name] = readCopyright(directory, author);
    }
  }
  return credits;
}
