#!/usr/bin/env node
// Each command imports its code only when it runs, so that none waits for another's libraries.
import { Command, InvalidArgumentError, Option } from 'commander';
import { VERSION } from '../version.js';

const run =
  (file, name) =>
  async (...input) =>
    (await import(file))[name](...input);

function portNumber(typed) {
  if (!/^\d+$/.test(typed) || +typed > 65535) throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return +typed;
}

const collect = (value, earlier = []) => [...earlier, value];
const dataOption = () => new Option('--data <dir>', 'where the embedded database and media live').default('./data');

const program = new Command('campus-planner')
  .description('The backend and tools of Campus Schedule Planner. DATABASE_URL selects PostgreSQL.')
  .version(VERSION)
  .showHelpAfterError('Add --help for usage.');

program
  .command('serve')
  .description('migrate the database, then serve the API and the web app')
  .addOption(dataOption())
  .addOption(new Option('--port <n>', '0 takes any free port').env('PORT').default(3000).argParser(portNumber))
  .option('--host <host>', 'the address to listen on', '127.0.0.1')
  .option('--campus <file>', "the university's campus.json")
  .option('--trust-proxy <proxies>', 'how many proxies stand in front, or their addresses')
  .addOption(new Option('--sample', 'serve a made-up campus, with data of its own').conflicts('campus'))
  .action(run('./serve.js', 'serve'));

program
  .command('admin')
  .description('manage administrators')
  .command('create <name>')
  .description('make an administrator; the password is asked for, or read from CAMPUS_ADMIN_PASSWORD')
  .addOption(dataOption())
  .action(run('./adminCreate.js', 'adminCreate'));

program
  .command('catalogue')
  .description('manage the elective catalogue')
  .command('import <file>')
  .description("import the registrar's file (CSV, TSV, xlsx or JSON)")
  .addOption(dataOption())
  .option('--dry-run', 'show what would change, and change nothing')
  .option('--map <field=column>', 'say which column holds a field; can be repeated', collect)
  .option('--only <column=value>', 'take only the rows with this value, or starting with it; can be repeated', collect)
  .option('--term <term>', 'the term of rows that name none, such as 2025-2026-1')
  .option('--archive-missing', 'archive the courses that the file lacks')
  .action(run('./catalogueImport.js', 'catalogueImport'));

program
  .command('read-page <file>')
  .description('show what the app would import from a saved portal page or response')
  .option('--json', 'print the result as JSON')
  .action(run('./readPage.js', 'readPage'));

program
  .command('backup <file>')
  .description('write one consistent archive of the embedded database and the media')
  .addOption(dataOption())
  .action(run('./backup.js', 'backup'));

program
  .command('restore <file>')
  .description('unpack a backup into a folder that holds no data')
  .addOption(dataOption())
  .action(run('./backup.js', 'restore'));

// The database says who wrote each review, so no file that a command makes is for the machine's other users.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`campus-planner: ${process.env.LOG_LEVEL === 'debug' ? error.stack : error.message || error.code}`);
  process.exitCode = 1;
}
