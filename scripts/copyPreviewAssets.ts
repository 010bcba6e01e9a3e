// Copies the WebAssembly builds of Skia and SQLite to where the browser preview loads them from.
import { cpSync } from 'node:fs';
import { basename } from 'node:path';

const ASSET_PATHS = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql.js/dist/sql-wasm.js',
  'sql.js/dist/sql-wasm.wasm',
];

for (const assetPath of ASSET_PATHS) {
  cpSync(`node_modules/${assetPath}`, `dev/public/${basename(assetPath)}`);
}
