#!/usr/bin/env node
// Like the Hermes VM, runs the script on standard input with `print` and none of Node's globals.
const {readFileSync} = require('node:fs');
const {runInNewContext} = require('node:vm');

runInNewContext(readFileSync(0, 'utf8'), {print: console.log});
