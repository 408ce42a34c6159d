import path from 'node:path';
import {transformAsync, type PluginObj} from '@babel/core';
import {build} from 'rolldown';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/**
 * Babel transforms for the syntax that Hermes 0.12 lacks. The phone's Hermes needs block scoping
 * lowered too: there, a closure over a loop's `let` sees the last value.
 */
const SYNTAX_TRANSFORMS = [
  'transform-async-generator-functions',
  'transform-async-to-generator',
  'transform-block-scoped-functions',
  'transform-block-scoping',
  'transform-class-properties',
  'transform-class-static-block',
  'transform-classes',
  'transform-named-capturing-groups-regex',
  'transform-private-methods',
  'transform-unicode-property-regex',
];

/** A nested worklet would lose function hoisting and make the enclosing one capture its source. */
const WORKLET_DIRECTIVE_REMOVAL: PluginObj = {
  visitor: {
    Directive(directive) {
      if (directive.node.value.value === 'worklet') {
        directive.remove();
      }
    },
  },
};

/**
 * Bundles the module at `entryPath` into a self-contained Hermes script that declares the module's
 * exports as `variableName`.
 */
export async function bundleModule(
  entryPath: string,
  variableName: string,
): Promise<string> {
  const {output} = await build({
    input: entryPath,
    tsconfig: path.join(PROJECT_DIRECTORY, 'tsconfig.json'),
    transform: {define: {'process.env.NODE_ENV': '"production"'}},
    output: {format: 'iife', name: variableName, strict: true},
    write: false,
  });
  const transformResult = await transformAsync(output[0].code, {
    cwd: PROJECT_DIRECTORY,
    babelrc: false,
    configFile: false,
    compact: false,
    comments: false,
    sourceType: 'script',
    plugins: [WORKLET_DIRECTIVE_REMOVAL],
    presets: [
      [
        '@babel/preset-env',
        {targets: {node: '20'}, include: SYNTAX_TRANSFORMS},
      ],
    ],
  });
  return transformResult!.code!;
}
