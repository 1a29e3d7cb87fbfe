// Runs a Prisma command that needs no database. Naming any executable as the schema engine stops its download.
import { execFileSync } from 'node:child_process';

execFileSync(
  process.execPath,
  ['node_modules/prisma/build/index.js', ...process.argv.slice(2), '--schema', 'backend/prisma/schema'],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
      CHECKPOINT_DISABLE: '1',
      PRISMA_HIDE_UPDATE_MESSAGE: '1',
    },
  },
);
