import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { Player } from './replay/player';
import { scenarioShape } from './replay/scenario';

async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s replay -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', file)));
      const player = await Player.start(scenarioShape.parse(JSON.parse(text)));
      console.log(JSON.stringify(player.reports));
      await player.storage.database.close();
    } catch (error) {
      const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      console.log(JSON.stringify({ error: `${file}: ${cause}` }));
      process.exitCode = 1;
    }
  }
}

void main(process.argv.slice(2));
