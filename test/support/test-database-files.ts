import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { ExpoDialect } from 'kysely-expo';

import contentManifest from '../../assets/content-version.json';
import { MAIN_FILE_NAME } from '../../src/db/open-database';

export const CONTENT_PATH = path.resolve(__dirname, '../../assets/content.db');

const instances = [];

afterEach(() => {
  for (const files of instances.splice(0)) {
    files.closeConnections();
    rmSync(files.directory, { recursive: true });
  }
});

/** Real SQLite files in a temporary directory, behind the production dialect, with fault injection. */
export class TestDatabaseFiles {
  directory = mkdtempSync(path.join(tmpdir(), 'verbal-reasoning-'));
  contentVersion = contentManifest.version;
  bundledContentPath = CONTENT_PATH;
  /** Set to a byte count to make the next copy stop there, as if the process had been killed. */
  interruptedCopySize = null;
  /** Called with each statement; a true result makes it fail. */
  shouldFail = (_sql) => false;
  executedStatements = [];
  private connections = [];

  constructor() {
    instances.push(this);
  }

  getPath = (fileName) => path.join(this.directory, fileName);

  open = async (fileName) => {
    const connection = new Sqlite(this.getPath(fileName));
    this.connections.push(connection);
    const execute = (sql, parameters) => {
      if (this.shouldFail(sql)) throw new Error(`injected failure of: ${sql}`);
      this.executedStatements.push(sql);
      const statement = connection.prepare(sql);
      return statement.reader
        ? { rows: statement.all(parameters) }
        : { rows: [], ...statement.run(parameters) };
    };
    const database = {
      execSync: (sql) => connection.exec(sql),
      closeAsync: async () => connection.close(),
      getAllAsync: async (sql, parameters) => execute(sql, parameters).rows,
      runAsync: async (sql, parameters) => {
        const { changes, lastInsertRowid } = execute(sql, parameters);
        return { changes, lastInsertRowId: lastInsertRowid };
      },
    };
    return new ExpoDialect({ database });
  };

  copyContent = async (fileName) => {
    const size = this.interruptedCopySize;
    this.interruptedCopySize = null;
    if (size === null) return copyFileSync(this.bundledContentPath, this.getPath(fileName));
    writeFileSync(this.getPath(fileName), readFileSync(this.bundledContentPath).subarray(0, size));
    throw new Error('injected interruption of the content copy');
  };

  delete = async (fileName) => rmSync(this.getPath(fileName));

  hasFile = (fileName) => existsSync(this.getPath(fileName));

  /** Makes the next `count` statements that match `pattern` fail. */
  failNext(pattern, count = 1) {
    let remainingCount = count;
    this.shouldFail = (sql) => pattern.test(sql) && remainingCount-- > 0;
  }

  /** Bundles a later release of the content: the present one after `sql`. */
  updateContent(sql) {
    this.contentVersion = `${this.contentVersion}-next`;
    const updatedPath = this.getPath('bundled-update.db');
    copyFileSync(this.bundledContentPath, updatedPath);
    const content = new Sqlite(updatedPath);
    content.exec(`${sql}; update content_metadata set version = '${this.contentVersion}'`).close();
    this.bundledContentPath = updatedPath;
  }

  /** Runs `sql` on the learner's file through a separate connection, and returns its rows. */
  query(sql, ...parameters) {
    const connection = new Sqlite(this.getPath(MAIN_FILE_NAME));
    const statement = connection.prepare(sql);
    const rows = statement.reader ? statement.all(parameters) : statement.run(parameters);
    connection.close();
    return rows;
  }

  countRows(tableName) {
    return this.query(`select count(*) as count from ${tableName}`)[0].count;
  }

  /** Drops every connection without a commit, as the end of the process does. */
  closeConnections() {
    for (const connection of this.connections.splice(0)) connection.close();
  }
}
