import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { createSqlJsConnection } from './sqlJsConnection';
import type { SqlConnection } from '../../src/types/device';

/**
 * Opens SQLite through sql.js and saves the file to Cache Storage after each commit.
 * The web build of expo-sqlite holds six files at most, and every account has its own.
 */
export async function openFakeDatabase(fileName: string): Promise<SqlConnection> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const cache = await caches.open('databases');
  const storedFile = await (await cache.match(`/${fileName}`))?.arrayBuffer();
  const database = new sqlJs.Database(storedFile && new Uint8Array(storedFile));
  return createSqlJsConnection(database, () =>
    cache.put(`/${fileName}`, new Response(new Uint8Array(database.export()))),
  );
}
